import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { REASON_LENGTH, reasonSchema } from '#rules/introduction.js';
import { useActOnIntroductionMutation } from '../../store/introductions';
import Chip from '../layout/chip';
import FormInput from '../layout/formInput';
import FormSheet from '../layout/formSheet';
import { useSchemaForm } from '../layout/hooks/useSchemaForm';
import Row from '../layout/row';
import Text from '../layout/text';

const TIMES = ['weekdayEvening', 'saturday', 'sunday', 'weekLater'];

const PURPOSES = {
  decline: {
    call: { action: 'answer', answer: 'decline' },
    phrases: ['notMyType', 'tooFar', 'notNow'],
    variant: 'danger',
  },
  anotherTime: { call: { action: 'answer', answer: 'anotherTime' }, phrases: TIMES },
  askToMove: { call: { action: 'ask-to-move' }, phrases: TIMES },
  cancel: { call: { action: 'cancel' }, phrases: ['changedMind', 'notNow'], variant: 'danger' },
};

/** Chips that put their words into the reason, or take them out, to save typing. */
function Phrases({ form, names }) {
  const { t } = useTranslation();
  const reason = useWatch({ control: form.control, name: 'reason' });
  const comma = t('criteriaWords.comma');
  const said = reason ? reason.split(comma) : [];
  function toggle(phrase) {
    const next = said.includes(phrase) ? said.filter((one) => one !== phrase) : [...said, phrase];
    form.setFields({ reason: next.join(comma) });
  }
  return (
    <Row wrap>
      {names
        .map((name) => t(`introductions.phrase.${name}`))
        .map((phrase) => (
          <Chip
            key={phrase}
            label={phrase}
            selected={said.includes(phrase)}
            onPress={() => toggle(phrase)}
          />
        ))}
    </Row>
  );
}

/** `version` is the one that the member was looking at when they opened this. */
export default function ReasonSheet({ id, version, purpose, onClose }) {
  const { t } = useTranslation();
  const [act] = useActOnIntroductionMutation();
  const form = useSchemaForm(reasonSchema, { reason: '' });
  const { call, phrases, variant } = PURPOSES[purpose];
  const words = (part) => t(`introductions.sheet.${purpose}.${part}`);
  return (
    <FormSheet
      title={words('title')}
      form={form}
      button={{ variant, title: words('send') }}
      done={t('introductions.matchmakerTold')}
      onSave={({ reason }) => act({ id, version, reason, ...call }).unwrap()}
      onClose={onClose}
    >
      <Text color="body">{words('text')}</Text>
      <Phrases form={form} names={phrases} />
      <FormInput
        form={form}
        name="reason"
        multiline
        max={REASON_LENGTH.max}
        label={words('label')}
        hint={t('introductions.onlyStaff')}
      />
    </FormSheet>
  );
}
