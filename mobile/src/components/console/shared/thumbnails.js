import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { unsigned } from '../../../services/photoAddress';
import { radii } from '../../../theme';
import Photo from '../../layout/photo';
import Row from '../../layout/row';

export default function Thumbnails({ nickname, photos }) {
  const { t } = useTranslation();
  return (
    <Row wrap>
      {photos.map((url, index) => (
        <Photo
          key={unsigned(url)}
          url={url}
          cachePolicy="memory"
          label={t('people.photo', { nickname, number: index + 1 })}
          style={styles.photo}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 92, height: 115, borderRadius: radii.control },
});
