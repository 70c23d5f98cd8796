import { useTranslation } from 'react-i18next';
import { useAuditLogInfiniteQuery } from '../../../store/console/records';
import { useIsWide } from '../../layout/hooks/useIsWide';
import PagedList from '../../layout/pagedList';
import Screen from '../../layout/screen';
import AuditRow from '../shared/records/auditRow';

export default function AuditScreen({ navigation, route }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const memberId = route.params?.memberId;
  const openRecord = (id) => navigation.push('ConsoleMembers', { id });
  return (
    <Screen title={t(memberId ? 'auditLog.ofMember' : 'auditLog.title')}>
      <PagedList
        query={useAuditLogInfiniteQuery({ memberId })}
        renderItem={(entry) => (
          <AuditRow
            entry={entry}
            asColumns={isWide}
            about={[entry.nickname, entry.memberNo].filter(Boolean).join(' ')}
            chevron={Boolean(entry.memberId)}
            onPress={entry.memberId ? () => openRecord(entry.memberId) : undefined}
          />
        )}
        empty={{ icon: 'reader-outline', text: t('auditLog.empty') }}
      />
    </Screen>
  );
}
