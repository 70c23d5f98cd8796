import { useTranslation } from 'react-i18next';
import { criteriaSchema } from '#rules/criteria.js';
import { useMe, useSaveCriteriaMutation } from '../../store/me';
import { useSchemaForm } from '../layout/hooks/useSchemaForm';
import CriteriaCounts from '../people/criteriaCounts';
import CriteriaFields from '../people/criteriaFields';
import EditScreen from './editScreen';

export default function EditCriteriaScreen() {
  const { t } = useTranslation();
  const { profile, criteria } = useMe();
  const form = useSchemaForm(criteriaSchema, criteria);
  const [save] = useSaveCriteriaMutation();
  return (
    <EditScreen
      title={t('profileForm.editCriteria')}
      form={form}
      save={save}
      pinned={<CriteriaCounts form={form} gender={profile.gender} />}
    >
      <CriteriaFields form={form} />
    </EditScreen>
  );
}
