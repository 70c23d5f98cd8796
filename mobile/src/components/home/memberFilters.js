import { useTranslation } from 'react-i18next';
import Chip from '../layout/chip';
import Row from '../layout/row';
import GenderToggle from '../people/genderToggle';

export default function MemberFilters({ filters: { gender, verified }, onChange }) {
  const { t } = useTranslation();
  return (
    <Row wrap spread>
      <GenderToggle value={gender} onChange={(chosen) => onChange({ gender: chosen })} />
      <Chip
        icon={verified ? 'shield-checkmark' : 'shield-checkmark-outline'}
        label={t('home.verifiedOnly')}
        selected={Boolean(verified)}
        onPress={() => onChange({ verified: verified ? undefined : 'true' })}
      />
    </Row>
  );
}
