import { useTranslation } from 'react-i18next';
import Tag from '../layout/tag';

const LOOKS = {
  unverified: { tone: 'neutral', icon: 'shield-outline' },
  pending: { tone: 'waiting', icon: 'time' },
  verified: { tone: 'primary', icon: 'shield-checkmark' },
  rejected: { tone: 'danger', icon: 'alert-circle' },
};

export default function StatusTag({ verification, large }) {
  const { t } = useTranslation();
  return <Tag large={large} label={t(`verification.${verification}`)} {...LOOKS[verification]} />;
}
