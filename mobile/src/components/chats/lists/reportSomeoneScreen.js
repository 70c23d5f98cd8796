import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { REPORT_MESSAGES } from '#rules/chat.js';
import { formatDay } from '../../../services/format';
import { useChatContactsInfiniteQuery, useReportContactMutation } from '../../../store/chats';
import ListRow from '../../layout/listRow';
import Notice from '../../layout/notice';
import PagedList from '../../layout/pagedList';
import Screen from '../../layout/screen';
import Stack from '../../layout/stack';
import BlockingReportSheet from '../blockingReportSheet';
import { nameOf } from '../utils/words';

/** Someone who has blocked a member, or left, can still be reported by them. */
export default function ReportSomeoneScreen() {
  const { t } = useTranslation();
  const [chosen, choose] = useState(null);
  const [sendReport] = useReportContactMutation();
  return (
    <Screen title={t('chat.reportSomeone.title')} ground="card">
      <PagedList
        query={useChatContactsInfiniteQuery()}
        keyOf={({ memberId }) => memberId}
        header={
          <Stack padding="md">
            <Notice text={t('chat.reportSomeone.about')} />
          </Stack>
        }
        empty={{ icon: 'flag-outline', text: t('chat.reportSomeone.empty') }}
        renderItem={(contact) => (
          <ListRow
            chevron
            title={nameOf(contact)}
            subtitle={formatDay(contact.at)}
            onPress={() => choose(contact)}
          />
        )}
      />
      {chosen && (
        <BlockingReportSheet
          memberId={chosen.memberId}
          nickname={nameOf(chosen)}
          onReport={(report) => sendReport({ id: chosen.memberId, ...report }).unwrap()}
          onClose={() => choose(null)}
        >
          <Notice text={t('chat.reportSomeone.evidence', { limit: REPORT_MESSAGES })} />
        </BlockingReportSheet>
      )}
    </Screen>
  );
}
