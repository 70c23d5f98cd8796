import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { endOf } from '#rules/introductionSlots.js';
import { serverAddress } from '../../env';
import { toast } from '../../services/dialogs';
import { formatDayTime, formatTime } from '../../services/format';
import { dial } from '../../services/telephone';
import { space } from '../../theme';
import Button from '../layout/button';
import Card from '../layout/card';
import ListRow from '../layout/listRow';
import Notice from '../layout/notice';

export default function MeetingCard({ introduction }) {
  const { t, i18n } = useTranslation();
  const { at, minutes, centreId, room, centre, step, moveAsked, calendarUrl } = introduction;
  const open = (url) => openURL(url).catch(() => toast(t('introductions.meeting.cannotOpen')));
  return (
    <Card>
      {step === 'meet' && moveAsked && (
        <Notice tone="waiting" text={t('introductions.moveAsked')} />
      )}
      <View style={styles.rows}>
        <ListRow
          flush
          icon="calendar-outline"
          title={`${formatDayTime(at)}–${formatTime(endOf(introduction))}`}
          subtitle={t('introductions.meeting.length', { minutes })}
        />
        <ListRow
          flush
          icon="location-outline"
          title={t('introductions.meeting.place', { centre: t(`centre.${centreId}`), room })}
          subtitle={centre.address}
        />
        {introduction.state === 'accepted' && Boolean(centre.phone) && (
          <ListRow
            flush
            chevron
            icon="call-outline"
            title={centre.phone}
            subtitle={t('introductions.meeting.call')}
            onPress={() => dial(centre.phone)}
          />
        )}
      </View>
      {Boolean(calendarUrl) && (
        <Button
          variant="secondary"
          icon="calendar"
          title={t('introductions.meeting.addToCalendar')}
          onPress={() => open(`${serverAddress}${calendarUrl}&language=${i18n.language}`)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  rows: { marginVertical: -space.sm },
});
