import { useReportProfileMutation } from '../../store/relations';
import ReportSheet from './reportSheet';

export default function ProfileReportSheet({ member: { id, nickname }, onClose }) {
  const [reportProfile] = useReportProfileMutation();
  return (
    <ReportSheet
      nickname={nickname}
      onReport={(report) => reportProfile({ id, ...report }).unwrap()}
      onClose={onClose}
    />
  );
}
