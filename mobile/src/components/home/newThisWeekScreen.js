import { useTranslation } from 'react-i18next';
import { formatDay } from '../../services/format';
import { useNewThisWeekInfiniteQuery } from '../../store/members';
import PagedList from '../layout/pagedList';
import Screen from '../layout/screen';
import Text from '../layout/text';
import MemberRow from '../people/memberRow';

export default function NewThisWeekScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('home.newThisWeek.title')}>
      <PagedList
        query={useNewThisWeekInfiniteQuery()}
        empty={{ icon: 'shield-checkmark-outline', text: t('home.newThisWeek.empty') }}
        renderItem={(member) => (
          <MemberRow member={member} chevron>
            <Text variant="caption" color="muted">
              {t('home.newThisWeek.verifiedOn', { day: formatDay(member.badge.date) })}
            </Text>
          </MemberRow>
        )}
      />
    </Screen>
  );
}
