import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { unsigned } from '../../services/photoAddress';
import Carousel from '../layout/carousel';
import Photo from '../layout/photo';

/** `afterList` says that the main photo was just shown small. */
export default function PhotoCarousel({ member, afterList, style }) {
  const { t } = useTranslation();
  return (
    <Carousel key={member.id} style={[styles.frame, style]}>
      {member.photos.map((url, index) => (
        <Photo
          key={unsigned(url)}
          url={url}
          size="full"
          meanwhile={afterList && index === 0 && url}
          label={t('people.photo', { nickname: member.nickname, number: index + 1 })}
          style={styles.photo}
        />
      ))}
    </Carousel>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', aspectRatio: 1 },
  photo: { width: '100%', height: '100%' },
});
