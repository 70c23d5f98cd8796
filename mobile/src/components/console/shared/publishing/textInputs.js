import { useTranslation } from 'react-i18next';
import FormInput from '../../../layout/formInput';

const LONG = ['body', 'description'];

/** One counted input for each entry of `lengths`. */
export default function TextInputs({ form, lengths }) {
  const { t } = useTranslation();
  return Object.entries(lengths).map(([name, { max }]) => (
    <FormInput
      key={name}
      form={form}
      name={name}
      label={t(`publishing.field.${name}`)}
      hint={t(`publishing.hint.${name}`, '')}
      max={max}
      multiline={LONG.includes(name)}
    />
  ));
}
