import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const MOST_ZOOM = 5;
const TAP_SLACK = 30;

function useZoom(tapZoom) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  /** Eases to a zoom within the limits, with no edge of the frame left bare. */
  function settle(wanted) {
    'worklet';
    const next = clamp(wanted, 1, MOST_ZOOM);
    const spare = (next - 1) / 2;
    scale.set(withTiming(next));
    x.set(withTiming(clamp(x.get(), -width * spare, width * spare)));
    y.set(withTiming(clamp(y.get(), -height * spare, height * spare)));
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .onChange(({ scaleChange }) => scale.set(scale.get() * scaleChange))
      .onEnd(() => settle(scale.get())),
    Gesture.Pan()
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        if (scale.get() <= 1) return;
        x.set(x.get() + changeX);
        y.set(y.get() + changeY);
      })
      .onEnd(() => settle(scale.get())),
    Gesture.Tap()
      .numberOfTaps(2)
      .maxDistance(TAP_SLACK)
      .onEnd(() => settle(scale.get() > 1 ? 1 : tapZoom)),
  );
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));
  return { gesture, style };
}

export default function Zoomable({ tapZoom, children }) {
  const { gesture, style } = useZoom(tapZoom);
  return (
    <GestureHandlerRootView style={styles.fill}>
      <GestureDetector gesture={gesture}>
        <Animated.View style={[styles.fill, style]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
