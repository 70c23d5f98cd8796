import { useTranslation } from 'react-i18next';
import {
  useActOnQueueItemMutation,
  useAgentQueueInfiniteQuery,
  useAgentQueueItemQuery,
} from '../../../store/console/queues';
import QueryView from '../../layout/queryView';
import ReplyForm from '../../layout/replyForm';
import Screen from '../../layout/screen';
import Text from '../../layout/text';
import PerkThread from '../../people/perkThread';
import { useNextButton } from '../shared/hooks/useNextButton';

export default function QuestionDetail({ id }) {
  const { t } = useTranslation();
  const waiting = useAgentQueueInfiniteQuery({ queue: 'perk-questions', state: 'open' });
  const next = useNextButton(waiting, id);
  const item = { queue: 'perk-questions', id };
  const query = useAgentQueueItemQuery(item);
  const [act] = useActOnQueueItemMutation();
  return (
    <Screen
      scroll
      ground="card"
      title={query.currentData?.nickname ?? t('queues.perkQuestions')}
      footer={query.currentData?.reply && next}
    >
      <QueryView query={query}>
        {({ earlier, perk, nickname, ...question }) => (
          <>
            <Text variant="subheading">{`${perk.vendorName} · ${perk.title}`}</Text>
            <PerkThread
              questions={[...earlier, question]}
              names={{ member: nickname, agent: perk.vendorName }}
              reader="agent"
            />
            {!question.reply && (
              <ReplyForm
                threadId={id}
                label={t('support.reply')}
                hint={t('queues.oneAnswer')}
                onSend={(data) => act({ ...item, action: 'reply', data }).unwrap()}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
