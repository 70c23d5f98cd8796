import { confirmDiscard, toast } from '../../services/dialogs';
import Sheet from './sheet';
import SubmitButton from './submitButton';

/**
 * A useSchemaForm in a sheet, which closes with the toast `done` once `onSave` resolves. It asks
 * before dropping a change to any of the `guarded` fields.
 */
export default function FormSheet({
  title,
  form,
  guarded = Object.keys(form.getValues()),
  onSave,
  done,
  onClose,
  summary,
  button,
  children,
}) {
  const { dirtyFields } = form.formState;

  async function save(values) {
    await onSave(values);
    toast(done);
    onClose();
  }

  async function close() {
    if (!guarded.some((name) => dirtyFields[name]) || (await confirmDiscard())) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={close}
      footer={
        <>
          {summary}
          <SubmitButton form={form} onSave={save} {...button} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
