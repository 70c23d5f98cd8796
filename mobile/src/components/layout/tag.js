import { StyleSheet } from 'react-native';
import { radii, space, tones } from '../../theme';
import Icon from './icon';
import Row from './row';
import Text from './text';

/** A fact or a state, which cannot be pressed. `tone` is a key of the theme's `tones`. */
export default function Tag({ label, icon, tone = 'neutral', large }) {
  const { text, tint } = tones[tone];
  return (
    <Row gap="xs" style={[styles.tag, large && styles.large, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={large ? 16 : 13} color={text} />}
      <Text variant={large ? 'small' : 'caption'} bold={!large} style={{ color: text }}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radii.pill,
  },
  large: { paddingHorizontal: space.md, paddingVertical: 6 },
});
