import { StyleSheet } from 'react-native';
import { formatDayTime } from '../../services/format';
import { colors, radii, space } from '../../theme';
import Row from './row';
import Stack from './stack';
import Text from './text';

/** `posts` are { from, text, at, attachment? }. `names` labels each `from`; the `reader`'s own are tinted. */
export default function Thread({ posts, names, reader }) {
  return posts.map(({ from, text, at, attachment }, index) => (
    <Stack
      key={index}
      gap="xs"
      padding="md"
      style={[styles.post, from === reader ? styles.own : styles.other]}
    >
      <Row wrap spread>
        <Text variant="small" bold>
          {names[from]}
        </Text>
        <Text variant="caption" color="body">
          {formatDayTime(at)}
        </Text>
      </Row>
      <Text selectable>{text}</Text>
      {attachment}
    </Stack>
  ));
}

const styles = StyleSheet.create({
  post: { borderRadius: radii.card },
  own: { marginLeft: space.xl, backgroundColor: colors.tint },
  other: { marginRight: space.xl, backgroundColor: colors.fill },
});
