import { useTranslation } from 'react-i18next';
import Screen from '../../../layout/screen';
import MemberFile from './memberFile';

export default function MemberFileScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  return (
    <Screen title={t('matchmaking.file.open')}>
      <MemberFile key={id} memberId={id} />
    </Screen>
  );
}
