import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { POST_LENGTH, postSchema } from '#rules/support.js';
import { useMe } from '../../store/me';
import FormInput from './formInput';
import { useSchemaForm } from './hooks/useSchemaForm';
import Stack from './stack';
import SubmitButton from './submitButton';

// Unsent text waits here, so that looking at another thread does not lose it.
const drafts = new Map();

/** Adds to a thread. `onSend({ text })` gives a promise. */
export default function ReplyForm({ threadId, label, hint, onSend }) {
  const { t } = useTranslation();
  const key = `${useMe().user.id}:${threadId}`;
  const form = useSchemaForm(postSchema, { text: drafts.get(key) ?? '' });
  const text = useWatch({ control: form.control, name: 'text' });
  useEffect(() => void drafts.set(key, text), [key, text]);

  async function send(post) {
    await onSend(post);
    drafts.delete(key);
    form.setValue('text', '');
  }

  return (
    <Stack>
      <FormInput
        form={form}
        name="text"
        label={label}
        hint={hint}
        multiline
        max={POST_LENGTH.max}
      />
      <SubmitButton form={form} title={t('common.send')} onSave={send} />
    </Stack>
  );
}
