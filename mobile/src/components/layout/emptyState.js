import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme';
import Button from './button';
import Icon from './icon';
import Stack from './stack';
import Text from './text';

/** Says why there is nothing here, and what to do next. `action` is { title, onPress }. */
export default function EmptyState({ icon = 'leaf-outline', title, text, action, children }) {
  return (
    <Stack align="center" padding="xl" style={styles.state}>
      <View style={styles.circle}>
        <Icon name={icon} size={32} color="primary" />
      </View>
      {Boolean(title) && (
        <Text variant="subheading" center>
          {title}
        </Text>
      )}
      {Boolean(text) && (
        <Text variant="small" color="muted" center>
          {text}
        </Text>
      )}
      {action && <Button variant="secondary" style={styles.action} {...action} />}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center', minHeight: 320 },
  action: { minWidth: 140 },
  circle: {
    width: 72,
    height: 72,
    borderRadius: 36,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.tint,
  },
});
