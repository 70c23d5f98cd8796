import { StyleSheet, View } from 'react-native';

export default function FadingIn({ style, ...view }) {
  return <View style={[styles.fading, style]} {...view} />;
}

const styles = StyleSheet.create({
  fading: { animationKeyframes: { from: { opacity: 0 } }, animationDuration: '300ms' },
});
