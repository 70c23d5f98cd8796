import { StyleSheet } from 'react-native';
import { colors, radii, shadow } from '../../theme';
import Row from './row';
import Stack from './stack';
import Text from './text';
import Touchable from './touchable';

/** `action` sits beside the title. With `onPress` the whole card is a button, and holds no other. */
export default function Card({ title, action, onPress, style, children, ...props }) {
  const card = (
    <Stack padding="lg" style={[styles.card, style]} {...props}>
      {Boolean(title) && (
        <Row wrap spread>
          <Text variant="subheading">{title}</Text>
          {action}
        </Row>
      )}
      {children}
    </Stack>
  );
  return onPress ? <Touchable onPress={onPress}>{card}</Touchable> : card;
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radii.card, ...shadow },
});
