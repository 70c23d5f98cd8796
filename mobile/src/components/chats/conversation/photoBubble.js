import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, space } from '../../../theme';
import Icon from '../../layout/icon';
import Photo from '../../layout/photo';
import Text from '../../layout/text';
import Touchable from '../../layout/touchable';
import { menuGestures } from '../utils/gestures';

const LONG_EDGE = 220;
const LEAST_EDGE = 120;

// Known before the photo loads, so that the list never shifts.
function frameOf({ width, height }) {
  const scale = LONG_EDGE / Math.max(width, height);
  return {
    width: Math.max(LEAST_EDGE, width * scale),
    height: Math.max(LEAST_EDGE, height * scale),
  };
}

export default function PhotoBubble({ message, entry, isBlurred, onMenu, onViewPhoto }) {
  const { t } = useTranslation();
  // The list reuses rows, so this names the photo instead of being a flag.
  const [revealedId, reveal] = useState(null);
  const isHidden = isBlurred && revealedId !== message.id;
  const percent = entry && !entry.failure ? Math.round((entry.progress ?? 0) * 100) : null;
  return (
    <Touchable
      label={t(isHidden ? 'chat.showPhoto' : 'chat.kind.photo')}
      style={[styles.frame, frameOf(message.photoSize)]}
      onPress={() => (isHidden ? reveal(message.id) : onViewPhoto(message.photoUrl))}
      {...menuGestures(onMenu)}
    >
      <Photo
        url={message.photoUrl}
        style={styles.photo}
        // Without a source only the placeholder shows, and the photo is not even downloaded.
        {...(isHidden && { source: null })}
      />
      {isHidden && (
        <View style={styles.veil}>
          <Icon name="eye-off-outline" size={26} color="inverse" />
          <Text variant="small" color="inverse" bold center>
            {t('chat.showPhoto')}
          </Text>
        </View>
      )}
      {percent !== null && (
        <View
          role="progressbar"
          aria-label={t('chat.uploading')}
          aria-valuenow={percent}
          style={styles.track}
        >
          <View style={[styles.progress, { width: `${percent}%` }]} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.card },
  photo: { width: '100%', height: '100%' },
  veil: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.sm,
    backgroundColor: colors.scrim,
  },
  track: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.md,
    height: 6,
    overflow: 'hidden',
    borderRadius: 3,
    backgroundColor: colors.scrim,
  },
  progress: { height: '100%', backgroundColor: colors.inverse },
});
