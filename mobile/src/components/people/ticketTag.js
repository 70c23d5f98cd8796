import { useTranslation } from 'react-i18next';
import Tag from '../layout/tag';

const TONES = { open: 'waiting', answered: 'success', closed: 'neutral' };

export default function TicketTag({ state }) {
  const { t } = useTranslation();
  return <Tag label={t(`support.state.${state}`)} tone={TONES[state]} />;
}
