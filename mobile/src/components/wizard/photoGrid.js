import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { PHOTO_COUNT } from '#rules/profile.js';
import { showMenu } from '../../services/dialogs';
import { pickPhotos, recoverPhotos, uploadPhoto } from '../../services/photos';
import { describeFailure } from '../../services/wording';
import { colors, radii, space } from '../../theme';
import Field from '../layout/field';
import Icon from '../layout/icon';
import Photo from '../layout/photo';
import Tag from '../layout/tag';
import Text from '../layout/text';
import Touchable from '../layout/touchable';

/** `value` is the photos' addresses, in order. Each is uploaded as it is picked. */
export default function PhotoGrid({ value, onChange, error, onUploading }) {
  const { t } = useTranslation();
  const [waiting, setWaiting] = useState([]);
  const [failure, setFailure] = useState(null);
  const isUploading = waiting.length > 0;

  async function upload(picked) {
    if (picked.length === 0) return;
    const photos = [...value];
    setFailure(null);
    onUploading(true);
    try {
      for (const [index, photo] of picked.entries()) {
        setWaiting(picked.slice(index));
        photos.push((await uploadPhoto(photo)).url);
        onChange([...photos]);
      }
    } finally {
      setWaiting([]);
      onUploading(false);
    }
  }

  const add = (choose) => choose(PHOTO_COUNT.max - value.length, 'profile').then(upload).catch(setFailure);
  const recover = useEffectEvent(() => add(recoverPhotos));
  useEffect(() => void recover(), []);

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
        {
          icon: 'trash-outline',
          label: t('common.remove'),
          danger: true,
          onPress: () => onChange(others),
        },
      ],
    });
  }

  return (
    <Field
      label={t('profileForm.photos')}
      hint={t('profileForm.photosHint', PHOTO_COUNT)}
      error={failure ? describeFailure(failure) : error}
    >
      <View style={styles.grid}>
        {value.map((url, index) => (
          <Touchable
            key={url}
            label={t('profileForm.photo', { number: index + 1 })}
            disabled={isUploading}
            style={styles.cell}
            onPress={() => arrange(url, index)}
          >
            <Photo url={url} style={styles.tile} />
            {index === 0 && (
              <View style={styles.main}>
                <Tag tone="primary" label={t('profileForm.main')} />
              </View>
            )}
          </Touchable>
        ))}
        {waiting.map(({ uri }) => (
          <View key={uri} style={styles.cell}>
            <ActivityIndicator
              aria-label={t('profileForm.uploading')}
              color={colors.primary}
              style={[styles.tile, styles.empty]}
            />
          </View>
        ))}
        {!isUploading && value.length < PHOTO_COUNT.max && (
          <Touchable style={styles.cell} onPress={() => add(pickPhotos)}>
            <View style={[styles.tile, styles.empty]}>
              <Icon name="add" size={28} color="primaryStrong" />
              <Text variant="caption" color="primaryStrong" bold center>
                {t('profileForm.addPhoto')}
              </Text>
            </View>
          </Touchable>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  cell: { width: '33.3%', aspectRatio: 0.8, padding: space.xs },
  tile: { flex: 1, borderRadius: radii.control },
  empty: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.primary,
    backgroundColor: colors.tint,
  },
  main: { position: 'absolute', left: space.sm, bottom: space.sm },
});
