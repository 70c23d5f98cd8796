import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SECOND } from '#rules/time.js';
import { shownToast } from '../../services/dialogs';
import { colors, phoneWidth, radii, space, touchSize } from '../../theme';
import FadingIn from './fadingIn';
import Row from './row';
import Text from './text';
import Touchable from './touchable';

// Clear of the header, so that Back stays in reach.
const BELOW_HEADER = 60;

export default function Toast({ toast }) {
  const { text, actionLabel, onPress } = toast;
  const insets = useSafeAreaInsets();

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(() => shownToast.set(null), (toast.onPress ? 6 : 3.5) * SECOND);
    return () => clearTimeout(timer);
  }, [toast]);

  function press() {
    shownToast.set(null);
    onPress();
  }

  // It lies over the tabs, so beside a named action its words let taps through.
  const isOneButton = Boolean(onPress) && !actionLabel;
  const Body = isOneButton ? Touchable : Row;
  return (
    <FadingIn role="status" style={[styles.stage, { top: insets.top + BELOW_HEADER }]}>
      <Body
        style={[styles.toast, !isOneButton && styles.passive]}
        {...(isOneButton && { onPress: press })}
      >
        <View style={styles.words}>
          <Text variant="small" color="inverse">
            {text}
          </Text>
        </View>
        {Boolean(actionLabel) && (
          <Touchable style={styles.action} onPress={press}>
            <Text variant="small" color="tint" bold style={styles.underlined}>
              {actionLabel}
            </Text>
          </Touchable>
        )}
      </Body>
    </FadingIn>
  );
}

const styles = StyleSheet.create({
  stage: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    maxWidth: phoneWidth - 2 * space.lg,
    minHeight: touchSize,
    paddingHorizontal: space.lg,
    borderRadius: radii.card,
    backgroundColor: colors.strong,
  },
  passive: { pointerEvents: 'box-none' },
  words: { flexShrink: 1, paddingVertical: space.md, pointerEvents: 'none' },
  action: {
    minWidth: touchSize,
    minHeight: touchSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underlined: { textDecorationLine: 'underline' },
});
