import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MOST_ZOOM = 5;

function useZoom(tapZoom) {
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
