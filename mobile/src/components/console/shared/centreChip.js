import { useTranslation } from 'react-i18next';
import { CENTRE_IDS } from '#rules/vocabulary.js';
import { choicesOf } from '../../../services/wording';
import MenuChip from './menuChip';

/** With `orAll`, no value means every centre. */
export default function CentreChip({ orAll, ...chip }) {
  const { t } = useTranslation();
  const all = orAll ? [{ label: t('matchmaking.allCentres') }] : [];
  return (
    <MenuChip
      label={t('matchmaking.centre')}
      icon="business-outline"
      choices={[...all, ...choicesOf('centre', CENTRE_IDS)]}
      {...chip}
    />
  );
}
