// A browser makes room for the keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export {
  View as KeyboardAvoidingView,
  ScrollView as KeyboardAwareScrollView,
  View as KeyboardStickyView,
  ScrollView as ShrinkingScrollView,
} from 'react-native';
