import ListDetail from '../../layout/listDetail';
import MemberRecord from '../shared/records/memberRecord';
import MemberSearch from './memberSearch';

export default function MembersScreen() {
  return (
    <ListDetail
      list={(selection) => <MemberSearch {...selection} />}
      detail={(id) => <MemberRecord id={id} />}
    />
  );
}
