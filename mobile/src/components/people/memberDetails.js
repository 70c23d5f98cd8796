import { useTranslation } from 'react-i18next';
import { formatDate } from '../../services/format';
import LineIcon from '../layout/lineIcon';
import Notice from '../layout/notice';
import Row from '../layout/row';
import Stack from '../layout/stack';
import Tag from '../layout/tag';
import Text from '../layout/text';
import MemberName from './memberName';

/** A profile's words: name, city, facts, the badge's origin and the bio. `children` are further tags. */
export default function MemberDetails({ member, children }) {
  const { t } = useTranslation();
  const { badge, distanceKm } = member;
  const place = [t(`city.${member.city}`), distanceKm && t('people.distance', { km: distanceKm })];
  return (
    <Stack>
      <Stack gap="xs">
        <MemberName member={member} variant="title" />
        <Row gap="xs" align="flex-start">
          <LineIcon variant="body" name="location" size={16} color="accent" />
          <Text color="body">{place.filter(Boolean).join(' · ')}</Text>
        </Row>
      </Stack>
      <Row wrap>
        <Tag large icon="resize-outline" label={t('people.height', { cm: member.heightCm })} />
        <Tag large icon="school-outline" label={t(`education.${member.education}`)} />
        <Tag large icon="sparkles-outline" label={t(`zodiac.${member.zodiac}`)} />
        {children}
      </Row>
      {badge && (
        <Notice
          icon="shield-checkmark"
          text={t('people.badge', {
            centre: t(`centre.${badge.centreId}`),
            date: formatDate(badge.date),
          })}
        />
      )}
      {Boolean(member.bio) && <Text color="body">{member.bio}</Text>}
    </Stack>
  );
}
