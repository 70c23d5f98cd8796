import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { plainDate } from '#rules/fields.js';
import { DAYS_AHEAD } from '#rules/introduction.js';
import { shiftDate, taiwanDate } from '#rules/time.js';
import { now } from '../../../../services/backend';
import { useMeetingSlotsQuery } from '../../../../store/console/matchmaking';
import Button from '../../../layout/button';
import ChipGroup from '../../../layout/chipGroup';
import DateField from '../../../layout/dateField';
import Field from '../../../layout/field';
import Notice from '../../../layout/notice';
import QueryView from '../../../layout/queryView';
import Row from '../../../layout/row';
import TightText from '../../../layout/tightText';
import CentreChip from '../centreChip';
import MenuChip from '../menuChip';
import SlotChoices, { suitsBoth } from './slotChoices';
import { roomName } from './wording';

const LENGTHS = [30, 45, 60, 90, 120, 150, 180];

/**
 * Sets a form's centreId, minutes, at and room from the free slots. `search` names the pair, as
 * meetingSlots takes it, and `names` are the requester's and the partner's. Picking a date starts
 * at `firstDate`, or else tomorrow.
 */
export default function PlaceFields({ form, search, names, firstDate }) {
  const { t } = useTranslation();
  const [centreId, minutes, room] = useWatch({
    control: form.control,
    name: ['centreId', 'minutes', 'room'],
  });
  const { field: start, fieldState } = useController({ control: form.control, name: 'at' });
  const today = taiwanDate(now());
  const startDate = firstDate >= today ? firstDate : shiftDate(today, 1);
  // Null while the suggested times are shown, and otherwise whatever has been typed so far.
  const [typedDate, setTypedDate] = useState(null);
  const isSuggesting = typedDate === null;
  const date = plainDate.safeParse(typedDate).data;
  const query = useMeetingSlotsQuery({ ...search, centreId, minutes, date });
  const chosen = query.currentData?.items.find((slot) => slot.at === start.value);

  function choose(slot) {
    form.setValue('room', slot.rooms.includes(room) ? room : slot.rooms[0]);
    form.clearErrors(['room', 'root']);
    start.onChange(slot.at);
  }

  const searchAgain = (change) => (value) => {
    change(value);
    form.setValue('at', '');
  };
  const setField = (name) => searchAgain((value) => form.setValue(name, value));
  const setDate = searchAgain(setTypedDate);

  return (
    <>
      <Row wrap>
        <CentreChip value={centreId} onChange={setField('centreId')} />
        <MenuChip
          label={t('matchmaking.slots.length')}
          icon="hourglass-outline"
          choices={LENGTHS.map((value) => ({
            value,
            label: t('matchmaking.span.minutes', { count: value }),
          }))}
          value={minutes}
          onChange={setField('minutes')}
        />
      </Row>
      {!isSuggesting && (
        <DateField
          label={t('matchmaking.date')}
          value={typedDate}
          onChange={setDate}
          min={today}
          max={shiftDate(today, DAYS_AHEAD)}
        />
      )}
      <Field
        label={t(`matchmaking.slots.${date ? 'free' : 'suggested'}`)}
        error={fieldState.invalid && t('matchmaking.slots.choose')}
        corner={
          <Button
            compact
            variant="quiet"
            title={t(`matchmaking.slots.${isSuggesting ? 'pickDate' : 'suggest'}`)}
            onPress={() => setDate(isSuggesting ? startDate : null)}
          />
        }
      >
        <QueryView query={query}>
          {({ items }) =>
            items.length > 0 ? (
              <TightText>
                <SlotChoices slots={items} value={start.value} onChoose={choose} />
              </TightText>
            ) : (
              <Notice
                tone="waiting"
                text={t(`matchmaking.slots.${date ? 'noneThatDay' : 'noneSuit'}`)}
              />
            )
          }
        </QueryView>
      </Field>
      {chosen && (
        <ChipGroup
          label={t('matchmaking.slots.room')}
          choices={chosen.rooms.map((value) => ({ value, label: roomName(value) }))}
          value={room}
          onChange={(value) => form.setValue('room', value)}
        />
      )}
      {chosen && !suitsBoth(chosen) && (
        <Notice
          tone="waiting"
          text={t('matchmaking.slots.unsuited', {
            names: names
              .filter((_, side) => ![chosen.suitsMember, chosen.suitsPartner][side])
              .join(t('criteriaWords.comma')),
          })}
        />
      )}
    </>
  );
}
