import { useNavigation } from '@react-navigation/native';
import Touchable from '../layout/touchable';

export default function MemberLink({ member, ...touchable }) {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Member', { id: member.id })} {...touchable} />
  );
}
