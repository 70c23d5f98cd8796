import { useTranslation } from 'react-i18next';
import { DOCUMENTS, verifySchema, walkInSchema } from '#rules/booking.js';
import { ROC_YEAR_ZERO } from '#rules/fields.js';
import { correctionSchema, reasonSchema } from '#rules/moderation.js';
import { NICKNAME_LENGTH } from '#rules/nickname.js';
import { CENTRE_IDS, GENDERS } from '#rules/vocabulary.js';
import { now } from '../../../../services/backend';
import { formatDate } from '../../../../services/format';
import { choicesOf } from '../../../../services/wording';
import ChoiceField from '../../../layout/choiceField';
import DateField from '../../../layout/dateField';
import FormInput from '../../../layout/formInput';
import FormSheet from '../../../layout/formSheet';
import { useSchemaForm } from '../../../layout/hooks/useSchemaForm';
import Text from '../../../layout/text';
import Thumbnails from '../thumbnails';
import Particulars from './particulars';
import PhotoStrip from './photoStrip';
import ReasonInput from './reasonInput';

function Choice({ name, vocabulary, codes, form }) {
  const { t } = useTranslation();
  const [label, choices] = [t(`records.${name}`), choicesOf(vocabulary, codes)];
  return <FormInput as={ChoiceField} {...{ form, name, label, choices }} />;
}

function VerifyFields({ form, profile: { nickname, gender, birthDate, photos } }) {
  const { t } = useTranslation();
  const [year, month, day] = birthDate.split('-').map(Number);
  return (
    <>
      <Thumbnails nickname={nickname} photos={photos} />
      <Particulars
        facts={[
          [t('records.gender'), t(`gender.${gender}`)],
          [t('records.birthDate'), formatDate(birthDate)],
          [t('records.asPrinted'), `民國${year - ROC_YEAR_ZERO}年${month}月${day}日`],
        ]}
      />
      <Choice form={form} name="document" vocabulary="document" codes={DOCUMENTS} />
    </>
  );
}

const WalkInFields = ({ form }) => (
  <Choice form={form} name="centreId" vocabulary="centre" codes={CENTRE_IDS} />
);

function CorrectionFields({ form }) {
  const { t } = useTranslation();
  return (
    <>
      <FormInput
        form={form}
        name="nickname"
        max={NICKNAME_LENGTH.max}
        label={t('records.nickname')}
      />
      <Choice form={form} name="gender" vocabulary="gender" codes={GENDERS} />
      <FormInput form={form} name="birthDate" as={DateField} label={t('records.birthDate')} />
      <ReasonInput form={form} />
    </>
  );
}

const SharedReason = ({ form }) => <ReasonInput form={form} shownToMember />;

const DECISIONS = {
  verify: {
    schema: verifySchema,
    Fields: VerifyFields,
    valuesOf: ({ gender, birthDate }) => ({ document: '', checked: { gender, birthDate } }),
  },
  'walk-in': {
    schema: walkInSchema,
    Fields: WalkInFields,
    valuesOf: (_, centreId = '') => ({ centreId }),
  },
  correct: {
    schema: correctionSchema(now),
    Fields: CorrectionFields,
    valuesOf: ({ nickname, gender, birthDate }) => ({ nickname, gender, birthDate, reason: '' }),
  },
  reject: { Fields: SharedReason, variant: 'danger' },
  revoke: { Fields: SharedReason, variant: 'danger' },
  suspend: { variant: 'danger' },
  reinstate: {},
  dismiss: {},
  'remove-photo': { variant: 'danger' },
};

/** A decision about a member, from their record or a report. `profile` is as staff last saw it. */
export default function DecisionSheet({ action, photo, profile, deskCentreId, onSave, onClose }) {
  const { t } = useTranslation();
  const { schema = reasonSchema, Fields = ReasonInput, valuesOf, variant } = DECISIONS[action];
  const form = useSchemaForm(schema, valuesOf?.(profile, deskCentreId) ?? { reason: '' });
  const words = (part) => t(`records.${action}.${part}`);
  return (
    <FormSheet
      title={[words('title'), profile?.nickname].filter(Boolean).join(' · ')}
      form={form}
      guarded={['reason', 'nickname', 'birthDate']}
      button={{ title: words('send'), variant }}
      done={words('done')}
      onSave={(values) => onSave({ ...values, photoId: photo?.id })}
      onClose={onClose}
    >
      <Text color="body">{words('text')}</Text>
      {photo && <PhotoStrip photos={[photo]} />}
      <Fields form={form} profile={profile} />
    </FormSheet>
  );
}
