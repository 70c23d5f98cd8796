import { StyleSheet } from 'react-native';
import { radii, tones } from '../../theme';
import LineIcon from './lineIcon';
import Row from './row';
import Stack from './stack';
import Text from './text';

const ICONS = { danger: 'alert-circle', waiting: 'time', success: 'checkmark-circle' };

export default function Notice({
  tone = 'primary',
  icon = ICONS[tone] ?? 'information-circle',
  title,
  text,
  children,
}) {
  const { text: color, tint } = tones[tone];
  return (
    <Row
      align="flex-start"
      padding="md"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint }]}
    >
      <LineIcon name={icon} color={color} />
      <Stack gap="xs" grow>
        {Boolean(title) && (
          <Text variant="small" bold style={{ color }}>
            {title}
          </Text>
        )}
        {Boolean(text) && (
          <Text variant="small" style={{ color }}>
            {text}
          </Text>
        )}
        {children}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.control },
});
