import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NOTE_LENGTH } from '#rules/introduction.js';
import { formatDayTime } from '../../../../services/format';
import { space } from '../../../../theme';
import FormInput from '../../../layout/formInput';
import FormSheet from '../../../layout/formSheet';
import Text from '../../../layout/text';
import PlaceFields from './placeFields';
import { placeOf } from './wording';

/** What proposing and moving share: the slot, the note, and a last line saying what will be sent. */
export default function MeetingSheet({ form, search, names, firstDate, children, ...sheet }) {
  const { t } = useTranslation();
  const place = useWatch({ control: form.control });
  const summary = Boolean(place.at) && (
    <Text variant="small" bold center style={styles.summary}>
      {formatDayTime(place.at)} · {placeOf(place)}
    </Text>
  );
  return (
    <FormSheet form={form} guarded={['note']} summary={summary} {...sheet}>
      {children}
      <PlaceFields form={form} search={search} names={names} firstDate={firstDate} />
      <FormInput
        form={form}
        name="note"
        multiline
        max={NOTE_LENGTH.max}
        label={t('matchmaking.proposal.note')}
        placeholder={t('matchmaking.proposal.noteExample')}
      />
    </FormSheet>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: space.sm },
});
