import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../theme';
import DialogHost from './dialogHost';
import IconButton from './iconButton';
import { ShrinkingScrollView } from './keyboard';
import Overlay from './overlay';
import Row from './row';
import Stack from './stack';
import Text from './text';
import TightText from './tightText';

/** Open for as long as it is rendered. */
export default function Sheet({ title, onClose, footer, children }) {
  const { t } = useTranslation();
  return (
    <Overlay label={title} onClose={onClose} above={<DialogHost />}>
      <Row spread style={styles.header}>
        <TightText>
          <Text variant="subheading" style={styles.title}>
            {title}
          </Text>
        </TightText>
        <IconButton icon="close" label={t('common.close')} color="muted" onPress={onClose} />
      </Row>
      <ShrinkingScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {children}
      </ShrinkingScrollView>
      {footer && (
        <Stack gap="sm" style={styles.footer}>
          <TightText>{footer}</TightText>
        </Stack>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.xl, paddingRight: space.md, paddingTop: space.md },
  title: { paddingVertical: space.sm },
  content: { gap: space.lg, padding: space.xl, paddingTop: space.sm },
  footer: {
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
});
