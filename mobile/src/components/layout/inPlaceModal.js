import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

/**
 * Covers its parent, for iOS. There each Modal is a view controller, and one that opens or closes
 * in the same moment as another is left behind, empty, and takes every touch.
 */
export default function InPlaceModal({ onRequestClose, children }) {
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <View
      accessibilityViewIsModal
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={onRequestClose}
    >
      {children}
    </View>
  );
}
