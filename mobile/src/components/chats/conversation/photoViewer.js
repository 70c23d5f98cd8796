import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../../../theme';
import IconButton from '../../layout/iconButton';
import Photo from '../../layout/photo';
import Zoomable from './zoomable';

const TAP_ZOOM = 2.5;

/** One photo over the whole screen. Pinch or tap twice to zoom. */
export default function PhotoViewer({ url, onClose }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const label = t('chat.kind.photo');
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <StatusBar style="light" />
      <View style={styles.stage}>
        <Zoomable tapZoom={TAP_ZOOM}>
          <Photo
            url={url}
            size="full"
            label={label}
            contentFit="contain"
            placeholderContentFit="contain"
            draggable={false}
            style={styles.stage}
          />
        </Zoomable>
        <IconButton
          icon="close"
          label={t('common.close')}
          color="inverse"
          style={[styles.close, { top: top + space.md }]}
          onPress={onClose}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: colors.viewer },
  close: { position: 'absolute', right: space.md, backgroundColor: colors.scrim },
});
