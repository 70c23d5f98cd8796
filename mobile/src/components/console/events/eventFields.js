import { useTranslation } from 'react-i18next';
import { choicesOf } from '../../../services/wording';
import ChoiceField from '../../layout/choiceField';
import FormInput from '../../layout/formInput';
import Row from '../../layout/row';
import InstantField from './instantField';

export default function EventFields({ form }) {
  const { t } = useTranslation();
  const input = (name) => ({ form, name, label: t(`publishing.field.${name}`) });
  return (
    <>
      {['start', 'end'].map((edge) => (
        <FormInput
          key={edge}
          form={form}
          name={`${edge}At`}
          as={InstantField}
          labels={{
            date: t(`publishing.field.${edge}Date`),
            time: t(`publishing.field.${edge}Time`),
          }}
        />
      ))}
      <FormInput {...input('feeTwd')} inputMode="numeric" hint={t('publishing.hint.feeTwd')} />
      <Row align="flex-start">
        <FormInput {...input('capacityMale')} grow inputMode="numeric" />
        <FormInput {...input('capacityFemale')} grow inputMode="numeric" />
      </Row>
      <FormInput
        {...input('indoor')}
        as={ChoiceField}
        choices={[
          { value: true, label: t('events.indoor') },
          { value: false, label: t('events.outdoor') },
        ]}
      />
      <FormInput
        {...input('verifiedOnly')}
        as={ChoiceField}
        choices={[
          { value: false, label: t('publishing.everyMember') },
          { value: true, label: t('events.verifiedOnly') },
        ]}
      />
      <FormInput
        {...input('state')}
        as={ChoiceField}
        hint={t('publishing.hint.state')}
        choices={choicesOf('publishing.state', ['draft', 'open', 'closed'])}
      />
    </>
  );
}
