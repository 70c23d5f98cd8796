import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../services/format';
import Icon from '../layout/icon';
import Row from '../layout/row';
import Text from '../layout/text';

export default function Popularity({ member }) {
  const { t } = useTranslation();
  const score = formatNumber(member.popularity);
  return (
    <Row gap="xs" accessible role="img" aria-label={t('members.popularity', { score })}>
      <Icon name="flame" size={14} color="accent" />
      <Text variant="small" color="body" mono>
        {score}
      </Text>
    </Row>
  );
}
