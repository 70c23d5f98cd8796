import { useTranslation } from 'react-i18next';
import { formatDate } from '../../services/format';
import Notice from '../layout/notice';

const TONES = { pending: 'waiting', verified: 'success' };

/** Where the member stands, why if the badge was refused or revoked, and what to do next. */
export default function StandingNotice({ profile }) {
  const { t } = useTranslation();
  const { verification, verificationReason: reason, verifiedAt, verifiedCentreId } = profile;
  const isRevoked = verification === 'unverified' && reason;
  const explanation = verifiedAt
    ? t('people.badge', { centre: t(`centre.${verifiedCentreId}`), date: formatDate(verifiedAt) })
    : t(verification === 'pending' ? 'centres.bring' : 'centres.invitation');
  return (
    <Notice
      tone={reason ? 'danger' : TONES[verification]}
      title={t(isRevoked ? 'centres.revoked' : `verification.${verification}`)}
      text={reason ? t('centres.refusedBecause', { reason }) : explanation}
    />
  );
}
