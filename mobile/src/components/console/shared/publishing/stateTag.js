import { useTranslation } from 'react-i18next';
import Tag from '../../../layout/tag';

const TONES = {
  draft: 'waiting',
  published: 'success',
  open: 'success',
  full: 'primary',
  cancelled: 'danger',
};

export default function StateTag({ state }) {
  const { t } = useTranslation();
  return <Tag label={t(`publishing.state.${state}`)} tone={TONES[state]} />;
}
