import { useTranslation } from 'react-i18next';
import { NICKNAME_LENGTH } from '#rules/nickname.js';
import { BIO_LENGTH } from '#rules/profile.js';
import { taiwanDate } from '#rules/time.js';
import { CITIES, EDUCATIONS, GENDERS } from '#rules/vocabulary.js';
import { now } from '../../services/backend';
import { choicesOf } from '../../services/wording';
import Card from '../layout/card';
import ChoiceField from '../layout/choiceField';
import DateField from '../layout/dateField';
import FormInput from '../layout/formInput';

export default function AboutFields({ form, isVerified }) {
  const { t } = useTranslation();
  const field = (name) => ({ form, name, label: t(`profileForm.${name}`) });
  const lockedHint = isVerified && t('fields.lockedByVerification');
  return (
    <Card gap="lg">
      <FormInput {...field('nickname')} max={NICKNAME_LENGTH.max} autoComplete="nickname" />
      <FormInput
        {...field('gender')}
        as={ChoiceField}
        choices={choicesOf('gender', GENDERS)}
        disabled={isVerified}
      />
      <FormInput
        {...field('birthDate')}
        as={DateField}
        startAt="1995-01-01"
        max={taiwanDate(now())}
        disabled={isVerified}
        hint={lockedHint || t('profileForm.birthDateHint')}
      />
      <FormInput {...field('heightCm')} inputMode="numeric" />
      <FormInput
        {...field('education')}
        as={ChoiceField}
        choices={choicesOf('education', EDUCATIONS)}
      />
      <FormInput {...field('city')} as={ChoiceField} choices={choicesOf('city', CITIES)} />
      <FormInput
        {...field('bio')}
        multiline
        max={BIO_LENGTH.max}
        hint={t('common.optional')}
        placeholder={t('profileForm.bioPlaceholder')}
      />
    </Card>
  );
}
