import { useTranslation } from 'react-i18next';
import Tag from '../layout/tag';

const TONES = {
  requested: 'waiting',
  confirmed: 'primary',
  verified: 'success',
  rejected: 'danger',
  noShow: 'danger',
};

export default function BookingTag({ booking: { state, outcome, cancelledBy } }) {
  const { t } = useTranslation();
  const shown = outcome ?? (cancelledBy === 'centre' ? 'cancelledByCentre' : state);
  return <Tag tone={TONES[shown]} label={t(`centres.state.${shown}`)} />;
}
