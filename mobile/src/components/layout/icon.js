import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../../theme';

export default function Icon({ name, size = 20, color = 'body', style }) {
  return (
    <Ionicons name={name} size={size} color={colors[color] ?? color} style={style} aria-hidden />
  );
}
