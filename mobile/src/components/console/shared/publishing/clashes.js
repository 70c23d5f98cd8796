import { useTranslation } from 'react-i18next';
import Notice from '../../../layout/notice';
import Text from '../../../layout/text';

/** What a colleague saved in the fields that were also edited here. `texts` names those to quote. */
export default function Clashes({ clashes, texts }) {
  const { t } = useTranslation();
  const names = Object.keys(clashes);
  if (names.length === 0) return null;
  return (
    <Notice tone="waiting" icon="git-compare" title={t('publishing.clashes')}>
      {names.map((name) => (
        <Text key={name} variant="small" selectable>
          {name in texts
            ? t('matchmaking.said', { name: t(`publishing.field.${name}`), words: clashes[name] })
            : t(`publishing.field.${name}`)}
        </Text>
      ))}
    </Notice>
  );
}
