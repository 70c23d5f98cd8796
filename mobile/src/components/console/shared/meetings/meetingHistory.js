import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sideOf } from '#rules/introduction.js';
import { formatDayTime } from '../../../../services/format';
import { useStaffIntroductionQuery } from '../../../../store/console/matchmaking';
import { colors, space } from '../../../../theme';
import QueryView from '../../../layout/queryView';
import Stack from '../../../layout/stack';
import Text from '../../../layout/text';
import { nameOf, placeOf } from './wording';

const SETS_PLACE = ['propose', 'move', 'edit'];

function Entry({ introduction, event }) {
  const { t } = useTranslation();
  const { kind, at, actorId, staffName, reason, meetingAt } = event;
  const side = sideOf(introduction, actorId);
  const actor = side ? nameOf(side.member) : staffName;
  return (
    <Stack gap="none">
      <Text variant="caption" color="muted">
        {[formatDayTime(at), actor].filter(Boolean).join(' · ')}
      </Text>
      <Text variant="small">
        {t(`matchmaking.event.${kind}`)}
        {SETS_PLACE.includes(kind) && ` · ${formatDayTime(meetingAt)} · ${placeOf(event)}`}
        {Boolean(reason) && ` ${t('matchmaking.quoted', { words: reason })}`}
      </Text>
    </Stack>
  );
}

export default function MeetingHistory({ id }) {
  const query = useStaffIntroductionQuery(id);
  return (
    <QueryView query={query}>
      {(introduction) => (
        <Stack gap="sm" style={styles.history}>
          {introduction.history.map((event, index) => (
            <Entry key={index} introduction={introduction} event={event} />
          ))}
        </Stack>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  history: { paddingLeft: space.md, borderLeftWidth: 2, borderLeftColor: colors.border },
});
