import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, space } from '../../../theme';
import Button from '../../layout/button';
import Row from '../../layout/row';
import Stack from '../../layout/stack';
import Text from '../../layout/text';
import { useRequestAnswers } from '../hooks/useRequestAnswers';

export default function RequestAnswers({ conversation, onReport, onDismissed }) {
  const { t } = useTranslation();
  const { accept, dismiss, isAnswering } = useRequestAnswers();
  const button = { compact: true, disabled: isAnswering, style: styles.button };
  return (
    <Stack gap="sm" style={styles.panel}>
      <Text variant="caption" color="body" center>
        {t('chat.request.incoming')}
      </Text>
      <Row wrap>
        <Button
          {...button}
          variant="quietDanger"
          title={t('chat.request.blockAndReport')}
          onPress={() => onReport({ block: true })}
        />
        <Button
          {...button}
          variant="secondary"
          title={t('chat.request.dismiss')}
          onPress={async () => (await dismiss(conversation)) && onDismissed()}
        />
        <Button {...button} title={t('chat.request.accept')} onPress={() => accept(conversation)} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  button: { flexGrow: 1 },
});
