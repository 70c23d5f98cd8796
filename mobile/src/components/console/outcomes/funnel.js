import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Row from '../../layout/row';
import Stack from '../../layout/stack';
import Text from '../../layout/text';
import { percent, STAGES } from './stages';

export default function Funnel({ counts }) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs">
      {STAGES.map(({ name, bar }) => (
        <Row
          key={name}
          accessible
          role="img"
          aria-label={`${t(`outcomes.stage.${name}`)}: ${counts[name]}`}
        >
          <Text variant="small" color="body" style={styles.name}>
            {t(`outcomes.stage.${name}`)}
          </Text>
          <View style={styles.track}>
            <View style={[styles.bar, bar, { width: percent(counts[name], counts.proposed) }]} />
          </View>
          <Text mono style={styles.count}>
            {counts[name]}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  name: { width: 88, flexShrink: 0 },
  track: { flex: 1, alignItems: 'center' },
  bar: { height: 34, borderRadius: 6 },
  count: { minWidth: 40, flexShrink: 0, textAlign: 'right' },
});
