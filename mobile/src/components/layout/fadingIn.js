import Animated, { FadeIn } from 'react-native-reanimated';

export default function FadingIn(view) {
  return <Animated.View entering={FadeIn} {...view} />;
}
