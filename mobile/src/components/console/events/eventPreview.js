import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { takesAttendance } from '#rules/event.js';
import { now } from '../../../services/backend';
import { confirm, toastFailure } from '../../../services/dialogs';
import {
  useEventRegistrantsInfiniteQuery,
  useMarkAttendanceMutation,
  useSavePublicationMutation,
} from '../../../store/console/publishing';
import Article from '../../layout/article';
import Button from '../../layout/button';
import CheckRow from '../../layout/checkRow';
import ListRow from '../../layout/listRow';
import PagedList from '../../layout/pagedList';
import Stack from '../../layout/stack';
import Text from '../../layout/text';
import EventFacts from '../../people/eventFacts';

function Registrant({ registrant: { id, nickname, memberNo, gender, verified, state }, canMark }) {
  const { t } = useTranslation();
  const [mark] = useMarkAttendanceMutation();
  const badge = t(`verification.${verified ? 'verified' : 'unverified'}`);
  const attendance = (
    <CheckRow
      label={t('events.registration.attended')}
      value={state === 'attended'}
      onChange={(attended) => mark({ id, attended }).unwrap().catch(toastFailure)}
    />
  );
  return (
    <ListRow
      title={nickname}
      subtitle={[memberNo, t(`gender.${gender}`), badge].join(' · ')}
      action={canMark && attendance}
    />
  );
}

export default function EventPreview({ item: event }) {
  const { t } = useTranslation();
  const [save] = useSavePublicationMutation();
  const count = event.taken.male + event.taken.female;
  const canMark = takesAttendance(event, now());
  const canCancel = event.state !== 'cancelled' && new Date(event.endAt) > now();

  async function cancel() {
    const isSure = await confirm({
      title: t('publishing.cancelTitle'),
      body: t('publishing.cancelText'),
      confirmLabel: t('publishing.cancelForGood'),
      cancelLabel: t('publishing.keepEvent'),
      danger: true,
    });
    const data = { ...event, state: 'cancelled' };
    if (isSure)
      await save({ kind: 'events', id: event.id, version: event.version, data })
        .unwrap()
        .catch(toastFailure);
  }

  const header = (
    <Stack padding="lg" style={styles.header}>
      <Article title={event.title} body={event.description}>
        <EventFacts event={event} />
      </Article>
      {canCancel && (
        <Button
          compact
          variant="quietDanger"
          icon="close-circle-outline"
          title={t('publishing.cancel')}
          style={styles.cancel}
          onPress={cancel}
        />
      )}
      <Text variant="subheading">{t('publishing.registrants', { total: count })}</Text>
    </Stack>
  );
  return (
    <PagedList
      query={useEventRegistrantsInfiniteQuery(event.id)}
      header={header}
      empty={{ icon: 'people-outline', text: t('publishing.noRegistrants') }}
      renderItem={(registrant) => <Registrant registrant={registrant} canMark={canMark} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 0 },
  cancel: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
