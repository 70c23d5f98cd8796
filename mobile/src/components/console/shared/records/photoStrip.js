import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { radii } from '../../../../theme';
import Button from '../../../layout/button';
import Photo from '../../../layout/photo';
import Row from '../../../layout/row';
import Stack from '../../../layout/stack';

/** `photos` are { id, url, onProfile }. Each is shown whole, since a crop could hide the offence. */
export default function PhotoStrip({ photos, onRemove }) {
  const { t } = useTranslation();
  return (
    <Row wrap align="flex-start">
      {photos.map((photo, index) => (
        <Stack key={photo.id} gap="none">
          <Photo
            url={photo.url}
            size="full"
            contentFit="contain"
            cachePolicy="memory"
            label={t('records.photo', { number: index + 1 })}
            style={styles.photo}
          />
          {onRemove && photo.onProfile && (
            <Button
              compact
              variant="quietDanger"
              title={t('common.remove')}
              label={t('records.removePhoto', { number: index + 1 })}
              onPress={() => onRemove(photo)}
            />
          )}
        </Stack>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 144, height: 180, borderRadius: radii.control },
});
