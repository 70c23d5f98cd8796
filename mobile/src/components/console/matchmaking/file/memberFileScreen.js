import { useTranslation } from 'react-i18next';
import Screen from '../../../layout/screen';
import MemberFile from './memberFile';

/** The file of the route's member, or of `requestId`. */
export default function MemberFileScreen({ route, requestId, meetingId }) {
  const { t } = useTranslation();
  const memberId = route?.params.id;
  return (
    <Screen title={t('matchmaking.file.open')}>
      <MemberFile
        key={memberId ?? requestId}
        memberId={memberId}
        requestId={requestId}
        meetingId={meetingId}
      />
    </Screen>
  );
}
