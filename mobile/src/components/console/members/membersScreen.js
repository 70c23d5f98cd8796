import ListDetail from '../../layout/listDetail';
import MemberRecord from '../shared/records/memberRecord';
import MemberSearch from './memberSearch';

export default function MembersScreen({ route }) {
  return (
    <ListDetail
      list={(selection) => <MemberSearch asked={route.params?.q} {...selection} />}
      detail={(id) => <MemberRecord id={id} />}
    />
  );
}
