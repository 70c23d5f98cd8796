import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, phoneWidth, radii, space } from '../../theme';
import { useFocusReturn } from './focus';
import { useIsWide } from './hooks/useIsWide';
import InPlaceModal from './inPlaceModal';
import { Scroller } from './hooks/useReveal';
import { KeyboardAvoidingView } from './keyboard';
import { TextScaleLimit } from './tightText';

/**
 * A panel over the dimmed screen: at the foot on a phone, in the middle when `centered` or wide.
 * `isOnTop` says that its parent already covers the window.
 */
export default function Overlay({ label, centered, isOnTop, onClose, above, children }) {
  const insets = useSafeAreaInsets();
  const isFloating = useIsWide() || centered;
  useFocusReturn();
  const Layer = isOnTop && Platform.OS === 'ios' ? InPlaceModal : Modal;
  return (
    <Layer
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      {/* With any tabIndex, even -1, a browser's Modal would put the focus here. */}
      <Pressable aria-hidden tabIndex={null} style={styles.scrim} onPress={onClose} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={isFloating ? 0 : -insets.bottom}
        style={styles.fill}
      >
        <View
          style={[
            styles.fill,
            styles.stage,
            isFloating && styles.floatingStage,
            { paddingTop: insets.top + space.xl },
          ]}
        >
          <View
            style={[styles.panel, isFloating ? styles.floating : { paddingBottom: insets.bottom }]}
          >
            {/* A panel is apart from the bar or the form that opened it. */}
            <TextScaleLimit value={undefined}>
              <Scroller value={null}>{children}</Scroller>
            </TextScaleLimit>
          </View>
        </View>
      </KeyboardAvoidingView>
      {above}
    </Layer>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  fill: { flex: 1, pointerEvents: 'box-none' },
  stage: { alignItems: 'center', justifyContent: 'flex-end' },
  floatingStage: { justifyContent: 'center', padding: space.xl },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: phoneWidth,
    overflow: 'hidden',
    backgroundColor: colors.card,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
  },
  floating: { borderRadius: radii.dialog },
});
