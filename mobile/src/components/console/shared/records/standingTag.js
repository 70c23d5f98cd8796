import { useTranslation } from 'react-i18next';
import Tag from '../../../layout/tag';

const TONES = { pending: 'waiting', verified: 'success', rejected: 'danger' };

export default function StandingTag({ member: { status, verification } }) {
  const { t } = useTranslation();
  if (status !== 'active') return <Tag tone="danger" label={t(`records.status.${status}`)} />;
  return (
    <Tag tone={TONES[verification]} label={t(`verification.${verification ?? 'unverified'}`)} />
  );
}
