import { useTranslation } from 'react-i18next';
import { useActOnQueueItemMutation, useAgentQueueItemQuery } from '../../../store/console/queues';
import QueryView from '../../layout/queryView';
import ReplyForm from '../../layout/replyForm';
import Screen from '../../layout/screen';
import Text from '../../layout/text';
import PerkThread from '../../people/perkThread';

export default function QuestionDetail({ id }) {
  const { t } = useTranslation();
  const item = { queue: 'perk-questions', id };
  const query = useAgentQueueItemQuery(item);
  const [act] = useActOnQueueItemMutation();
  return (
    <Screen scroll ground="card" title={query.currentData?.nickname ?? t('queues.perkQuestions')}>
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
                onSend={(data) => act({ ...item, action: 'reply', data }).unwrap()}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
