import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../theme';
import Button from '../../layout/button';
import Row from '../../layout/row';
import Stack from '../../layout/stack';
import Text from '../../layout/text';

export default function DayProgress({ seen, total }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="md" style={styles.bar}>
      <Stack gap="xs" grow>
        {total > 0 && (
          <>
            <Text variant="small" color="body">
              {t('suggestions.progress', { seen, total })}
            </Text>
            <View aria-hidden style={styles.track}>
              <View style={[styles.done, { width: `${(100 * seen) / total}%` }]} />
            </View>
          </>
        )}
      </Stack>
      <Button
        compact
        variant="quiet"
        icon="options-outline"
        title={t('suggestions.myCriteria')}
        onPress={() => navigation.navigate('EditCriteria')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: space.lg, paddingRight: space.xs, paddingVertical: space.xs },
  track: { height: 4, borderRadius: 2, overflow: 'hidden', backgroundColor: colors.tint },
  done: { height: '100%', backgroundColor: colors.primary },
});
