import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { shiftDate, taiwanDate, taiwanInstant } from '#rules/time.js';
import { now } from '../../../services/backend';
import { formatDay } from '../../../services/format';
import { colors, space } from '../../../theme';
import Row from '../../layout/row';
import Tag from '../../layout/tag';
import Text from '../../layout/text';

export function DayMark({ day }) {
  const { t } = useTranslation();
  const today = taiwanDate(now());
  const names = { [today]: t('common.today'), [shiftDate(today, -1)]: t('common.yesterday') };
  return (
    <View style={styles.day}>
      <Tag label={names[day] ?? formatDay(taiwanInstant(day))} />
    </View>
  );
}

export function UnreadMark() {
  const { t } = useTranslation();
  return (
    <Row style={styles.unread}>
      <View style={styles.rule} />
      <Text variant="caption" color="primaryStrong" bold>
        {t('chat.unreadFromHere')}
      </Text>
      <View style={styles.rule} />
    </Row>
  );
}

const styles = StyleSheet.create({
  day: { alignItems: 'center', paddingTop: space.md, paddingBottom: space.xs },
  unread: { paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.xs },
  rule: { flex: 1, height: 1, opacity: 0.3, backgroundColor: colors.primary },
});
