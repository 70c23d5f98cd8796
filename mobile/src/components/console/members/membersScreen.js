import ListDetail from '../../layout/listDetail';
import MemberRecord from './memberRecord';
import MemberSearch from './memberSearch';

export default function MembersScreen() {
  return (
    <ListDetail
      list={(selection) => <MemberSearch {...selection} />}
      detail={(id) => <MemberRecord id={id} />}
    />
  );
}
