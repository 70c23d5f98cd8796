import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../../theme';
import IconButton from '../../layout/iconButton';
import Photo from '../../layout/photo';

const TAP_ZOOM = 2.5;
const MOST_ZOOM = 5;

function useZoom() {
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  function settle(next) {
    'worklet';
    scale.set(withTiming(next));
    if (next > 1) return;
    x.set(withTiming(0));
    y.set(withTiming(0));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(({ scaleChange }) => scale.set(scale.get() * scaleChange))
      .onEnd(() => settle(Math.min(MOST_ZOOM, Math.max(1, scale.get())))),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      if (scale.get() <= 1) return;
      x.set(x.get() + changeX);
      y.set(y.get() + changeY);
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => settle(scale.get() > 1 ? 1 : TAP_ZOOM)),
  );
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));
  return { gesture, style };
}

/** One photo over the whole screen. Pinch or tap twice to zoom. */
export default function PhotoViewer({ url, onClose }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { gesture, style } = useZoom();
  const label = t('chat.kind.photo');
  return (
    <Modal statusBarTranslucent aria-label={label} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.stage}>
        <GestureDetector gesture={gesture}>
          <Animated.View style={[styles.stage, style]}>
            <Photo
              url={url}
              size="full"
              label={label}
              contentFit="contain"
              placeholderContentFit="contain"
              draggable={false}
              style={styles.stage}
            />
          </Animated.View>
        </GestureDetector>
        <IconButton
          icon="close"
          label={t('common.close')}
          color="inverse"
          style={[styles.close, { top: top + space.md }]}
          onPress={onClose}
        />
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.viewer },
  close: { position: 'absolute', right: space.md, backgroundColor: colors.scrim },
});
