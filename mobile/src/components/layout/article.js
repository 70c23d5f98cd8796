import { StyleSheet } from 'react-native';
import { radii } from '../../theme';
import Photo from './photo';
import Stack from './stack';
import Text from './text';

/** Something an editor wrote. `children` sit between the heading and the body. */
export default function Article({ pictureUrl, title, byline, body, children }) {
  return (
    <Stack gap="lg">
      {Boolean(pictureUrl) && <Photo url={pictureUrl} size="full" style={styles.picture} />}
      <Stack gap="xs">
        <Text variant="heading">{title}</Text>
        {Boolean(byline) && (
          <Text variant="small" color="muted">
            {byline}
          </Text>
        )}
      </Stack>
      {children}
      <Text color="body" selectable>
        {body}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  picture: { aspectRatio: 16 / 9, maxWidth: 560, borderRadius: radii.card },
});
