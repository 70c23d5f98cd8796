// What a browser needs for use by keyboard. A phone moves the focus and presses controls by itself.
export { View as FocusArea } from 'react-native';

export const keysFor = () => undefined;
export const useFocusReturn = () => undefined;
