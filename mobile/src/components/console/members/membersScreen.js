import { useTranslation } from 'react-i18next';
import ListDetail from '../../layout/listDetail';
import MemberRecord from '../shared/records/memberRecord';
import MemberSearch from './memberSearch';

export default function MembersScreen({ route }) {
  const { t } = useTranslation();
  return (
    <ListDetail
      unselected={{ icon: 'qr-code-outline', text: t('unselected.members') }}
      list={(selection) => <MemberSearch asked={route.params?.q} {...selection} />}
      detail={(id) => <MemberRecord id={id} />}
    />
  );
}
