import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import Icon from './icon';
import Row from './row';
import Stack from './stack';
import Text from './text';
import TightText from './tightText';
import Touchable from './touchable';

/** `leading` and `trailing` are pressed with the row; `action` is a control of its own. `flush` suits a card. */
export default function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  action,
  selected,
  danger,
  flush,
  chevron,
  onPress,
  onLongPress,
  children,
}) {
  const Body = onPress ? Touchable : Row;
  return (
    <Row style={[!flush && styles.inList, selected && styles.selected]}>
      <Body style={styles.body} {...(onPress && { onPress, onLongPress })}>
        {icon ? <Icon name={icon} size={22} color={danger ? 'danger' : 'primary'} /> : leading}
        <Stack grow style={styles.words}>
          {Boolean(title) && <Text color={danger ? 'danger' : 'strong'}>{title}</Text>}
          {Boolean(subtitle) && (
            <Text variant="small" color={selected ? 'body' : 'muted'}>
              {subtitle}
            </Text>
          )}
          {children}
        </Stack>
        {Boolean(trailing) && <TightText>{trailing}</TightText>}
        {chevron && <Icon name="chevron-forward" size={18} color="muted" />}
      </Body>
      {Boolean(action) && <TightText>{action}</TightText>}
    </Row>
  );
}

const styles = StyleSheet.create({
  inList: {
    paddingHorizontal: space.lg,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.fill,
  },
  selected: { backgroundColor: colors.tint },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    paddingVertical: space.md,
  },
  words: { gap: 2 },
});
