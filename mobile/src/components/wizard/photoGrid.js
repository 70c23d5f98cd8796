import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PHOTO_COUNT } from '#rules/profile.js';
import { showMenu } from '../../services/dialogs';
import { describeFailure } from '../../services/wording';
import { space } from '../../theme';
import Failure from '../layout/failure';
import Field from '../layout/field';
import Icon from '../layout/icon';
import Stack from '../layout/stack';
import Text from '../layout/text';
import TightText from '../layout/tightText';
import PhotoTile from './photoTile';

/** `value` is the photos' addresses, in order. `uploads` is from usePhotoUploads. */
export default function PhotoGrid({ value, onChange, error, uploads }) {
  const { t } = useTranslation();
  const { waiting, failure, isStalled } = uploads;
  const removal = (onPress) => ({
    icon: 'trash-outline',
    label: t('common.remove'),
    danger: true,
    onPress,
  });

  function arrange(url, index) {
    const others = value.filter((other) => other !== url);
    const moveTo = (place) => () =>
      onChange([...others.slice(0, place), url, ...others.slice(place)]);
    showMenu({
      title: t('profileForm.photo', { number: index + 1 }),
      actions: [
        index > 0 && { icon: 'star-outline', label: t('profileForm.makeMain'), onPress: moveTo(0) },
        index > 1 && {
          icon: 'arrow-back',
          label: t('profileForm.moveEarlier'),
          onPress: moveTo(index - 1),
        },
        index < others.length && {
          icon: 'arrow-forward',
          label: t('profileForm.moveLater'),
          onPress: moveTo(index + 1),
        },
        removal(() => onChange(others)),
      ],
    });
  }

  function labelOf(photo) {
    if (isStalled) return t('profileForm.notUploaded');
    if (photo !== uploads.current) return t('profileForm.queued');
    return `${t('profileForm.uploading')}\n${Math.round(uploads.shareSent * 100)}%`;
  }

  const refusal = failure && !isStalled && describeFailure(failure);
  return (
    <Field
      label={t('profileForm.photos')}
      hint={t('profileForm.photosHint', PHOTO_COUNT)}
      error={refusal || (waiting.length === 0 && error)}
    >
      {/* Above the grid, which on a small phone would push it out of sight. */}
      {isStalled && (
        <Stack role="alert">
          <Failure compact error={failure} onRetry={uploads.retry} />
        </Stack>
      )}
      <TightText>
        <View style={styles.grid}>
          {value.map((url, index) => (
            <PhotoTile
              key={url}
              url={url}
              file={uploads.files[url]}
              label={t('profileForm.photo', { number: index + 1 })}
              tag={index === 0 && t('profileForm.main')}
              onPress={() => arrange(url, index)}
            />
          ))}
          {waiting.map((photo) => (
            <PhotoTile
              key={photo.uri}
              url={photo.uri}
              onPress={() =>
                showMenu({
                  title: t('profileForm.notUploaded'),
                  actions: [removal(() => uploads.drop(photo))],
                })
              }
            >
              <Icon name={isStalled ? 'cloud-offline' : 'cloud-upload'} size={24} color="inverse" />
              <Text variant="caption" color="inverse" bold center>
                {labelOf(photo)}
              </Text>
            </PhotoTile>
          ))}
          {value.length + waiting.length < PHOTO_COUNT.max && (
            <PhotoTile onPress={uploads.add}>
              <Icon name="add" size={28} color="primaryStrong" />
              <Text variant="caption" color="primaryStrong" bold center>
                {t('profileForm.addPhoto')}
              </Text>
            </PhotoTile>
          )}
        </View>
      </TightText>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
});
