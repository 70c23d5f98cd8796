import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../../theme';
import Card from '../../layout/card';
import { useIsWide } from '../../layout/hooks/useIsWide';
import Row from '../../layout/row';
import Stack from '../../layout/stack';
import Text from '../../layout/text';
import { LARGEST_SCALE } from '../../layout/tightText';
import { NO_FIGURE, percent, STAGES } from './stages';

const COLUMNS = [...STAGES, { name: 'daysToFirstMeeting' }];

/** A funnel a row, all to one scale, with its figures. */
export default function Breakdown({ title, rows }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const most = Math.max(...rows.map(({ proposed }) => proposed));
  const line = [styles.line, isWide && styles.wideLine];
  const cells = isWide && styles.wideCells;
  return (
    <Card title={title}>
      <Stack gap="none" role="table" aria-label={title}>
        <Row role="row" gap="none" align="flex-end" style={[cells, isWide && styles.headings]}>
          {COLUMNS.map(({ name, bar }) => (
            <Stack key={name} role="columnheader" grow gap="xs" align="flex-end">
              <Text
                variant="caption"
                color="muted"
                maxFontSizeMultiplier={isWide ? LARGEST_SCALE : 1}
                style={styles.heading}
              >
                {t(`outcomes.stage.${name}`)}
              </Text>
              <View style={[styles.swatch, bar]} />
            </Stack>
          ))}
        </Row>
        {rows.map((row) => (
          <View key={row.id} role="row" style={line}>
            <Row grow={isWide}>
              <Text role="rowheader" variant="small" bold style={styles.name}>
                {row.name}
              </Text>
              <View style={styles.track}>
                {STAGES.map(({ name, bar }) => (
                  <View key={name} style={[styles.bar, bar, { width: percent(row[name], most) }]} />
                ))}
              </View>
            </Row>
            <Row gap="none" style={cells}>
              {COLUMNS.map(({ name }) => (
                <Text key={name} role="cell" variant="small" mono style={styles.cell}>
                  {row[name] ?? NO_FIGURE}
                </Text>
              ))}
            </Row>
          </View>
        ))}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    gap: space.xs,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.fill,
  },
  wideLine: { flexDirection: 'row' },
  wideCells: { width: '50%' },
  headings: { alignSelf: 'flex-end' },
  heading: { maxWidth: '100%', textAlign: 'right' },
  swatch: { width: 24, height: 4, borderRadius: 2 },
  cell: { flex: 1, textAlign: 'right' },
  name: { width: 148, flexShrink: 0 },
  track: { flex: 1, height: 16 },
  bar: { position: 'absolute', height: '100%', borderRadius: 4 },
});
