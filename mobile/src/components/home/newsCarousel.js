import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useCarouselNewsQuery } from '../../store/news';
import { colors, radii, space } from '../../theme';
import Carousel from '../layout/carousel';
import { useStayFresh } from '../layout/hooks/useStayFresh';
import Photo from '../layout/photo';
import Text from '../layout/text';
import TightText from '../layout/tightText';
import Touchable from '../layout/touchable';

/** Holds its place while loading, and takes none when no announcement has a picture. */
export default function NewsCarousel() {
  const navigation = useNavigation();
  const query = useCarouselNewsQuery();
  useStayFresh(query);
  if (query.isLoading) return <View style={styles.frame} />;
  if (!query.data?.items.length) return null;
  return (
    <Carousel style={styles.frame}>
      {query.data.items.map(({ id, title, pictureUrl }) => (
        <Touchable
          key={id}
          style={styles.page}
          onPress={() => navigation.navigate('NewsItem', { id })}
        >
          <Photo url={pictureUrl} size="full" style={StyleSheet.absoluteFill} />
          <View style={styles.caption}>
            <TightText>
              <Text color="inverse" bold numberOfLines={2}>
                {title}
              </Text>
            </TightText>
          </View>
        </Touchable>
      ))}
    </Carousel>
  );
}

const styles = StyleSheet.create({
  frame: { aspectRatio: 16 / 9, borderRadius: radii.card, backgroundColor: colors.tint },
  page: { flex: 1, justifyContent: 'flex-end' },
  caption: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    backgroundColor: colors.scrim,
  },
});
