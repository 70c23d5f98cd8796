import { Switch } from 'react-native';
import { colors } from '../../theme';
import ListRow from './listRow';

export default function SwitchRow({ label, hint, value, onChange }) {
  const control = (
    <Switch
      aria-label={label}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.muted, true: colors.primary }}
      thumbColor={colors.card}
      activeThumbColor={colors.card}
    />
  );
  return <ListRow flush title={label} subtitle={hint} action={control} />;
}
