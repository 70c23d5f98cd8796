import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { COMMENTS_LENGTH, feedbackSchema } from '#rules/introduction.js';
import { useActOnIntroductionMutation, useIntroductionQuery } from '../../store/introductions';
import CheckRow from '../layout/checkRow';
import ChoiceField from '../layout/choiceField';
import FormInput from '../layout/formInput';
import { useLeaveGuard } from '../layout/hooks/useLeaveGuard';
import { useSchemaForm } from '../layout/hooks/useSchemaForm';
import Notice from '../layout/notice';
import Screen from '../layout/screen';
import SubmitButton from '../layout/submitButton';

export default function FeedbackScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const { currentData: introduction, isFetching, isSuccess, error } = useIntroductionQuery(id);
  const nickname = introduction?.partner?.nickname ?? t('introductions.someone');
  const [act] = useActOnIntroductionMutation();
  const form = useSchemaForm(feedbackSchema, {
    tookPlace: null,
    meetAgain: null,
    comments: '',
    safetyConcern: false,
  });
  const [tookPlace, safetyConcern] = useWatch({
    control: form.control,
    name: ['tookPlace', 'safetyConcern'],
  });
  useLeaveGuard(form);

  // An old link leads to where things stand, unless that would drop something typed.
  const isNotDue =
    error?.status === 404 || (isSuccess && !isFetching && introduction.step !== 'feedback');
  const { isDirty } = form.formState;
  useEffect(() => {
    if (isNotDue && !isDirty) navigation.popTo('Introduction', { id });
  }, [isNotDue, isDirty, navigation, id]);

  const words = (key) => t(`introductions.feedback.${key}`, { nickname });
  const yesOrNo = (name) => ({
    form,
    name,
    as: ChoiceField,
    label: words(`${name}.label`),
    choices: [true, false].map((value) => ({
      value,
      label: words(`${name}.${value ? 'yes' : 'no'}`),
    })),
  });

  async function send(values) {
    await act({
      id,
      action: 'feedback',
      ...values,
      meetAgain: values.tookPlace ? values.meetAgain : null,
    }).unwrap();
    navigation.popTo('Introduction', { id });
  }

  return (
    <Screen
      scroll
      ground="card"
      title={words('title')}
      footer={<SubmitButton form={form} onSave={send} title={words('send')} />}
    >
      <Notice icon="lock-closed" title={words('privateTitle')} text={words('privateText')} />
      <FormInput {...yesOrNo('tookPlace')} />
      {tookPlace !== false && <FormInput {...yesOrNo('meetAgain')} />}
      <FormInput
        form={form}
        name="comments"
        multiline
        max={COMMENTS_LENGTH.max}
        label={words('comments')}
        hint={t('introductions.onlyStaff')}
      />
      <FormInput form={form} name="safetyConcern" as={CheckRow} label={words('safety')} />
      {safetyConcern && <Notice tone="waiting" icon="shield" text={words('safetyText')} />}
    </Screen>
  );
}
