import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../theme';
import Icon from '../layout/icon';
import Row from '../layout/row';
import Stack from '../layout/stack';
import Text from '../layout/text';
import TightText from '../layout/tightText';

export default function ProgressHeader({ steps, current }) {
  const { t } = useTranslation();
  const label = t('wizard.progress', { number: current + 1, total: steps.length });
  return (
    <TightText>
      <Row padding="md" align="flex-start" role="group" aria-label={label} style={styles.header}>
        {steps.map((step, index) => (
          <Stack key={step} grow gap="xs" align="center">
            <View style={[styles.circle, index <= current && styles.reached]}>
              {index < current ? (
                <Icon name="checkmark" size={18} color="inverse" />
              ) : (
                <Text variant="small" mono color={index === current ? 'inverse' : 'body'}>
                  {index + 1}
                </Text>
              )}
            </View>
            <Text
              variant="caption"
              center
              bold={index === current}
              color={index === current ? 'primaryStrong' : 'body'}
            >
              {t(`wizard.step.${step}`)}
            </Text>
          </Stack>
        ))}
      </Row>
    </TightText>
  );
}

const styles = StyleSheet.create({
  header: { margin: -space.lg, marginBottom: 0, backgroundColor: colors.tint },
  circle: {
    minWidth: 32,
    minHeight: 32,
    borderRadius: 16,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
  },
  reached: { backgroundColor: colors.primary },
});
