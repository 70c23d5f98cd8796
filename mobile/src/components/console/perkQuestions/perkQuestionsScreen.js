import { useTranslation } from 'react-i18next';
import ListDetail from '../../layout/listDetail';
import AgentQueue from '../shared/agentQueue';
import QuestionDetail from './questionDetail';

const describe = ({ text, nickname, perk, createdAt }) => ({
  title: text,
  subtitle: `${nickname} · ${perk.title}`,
  at: createdAt,
});

export default function PerkQuestionsScreen() {
  const { t } = useTranslation();
  return (
    <ListDetail
      unselected={{ icon: 'help-circle-outline', text: t('unselected.perkQuestions') }}
      list={(selection) => (
        <AgentQueue
          queue="perk-questions"
          title={t('queues.perkQuestions')}
          states={['open', 'answered']}
          describe={describe}
          {...selection}
        />
      )}
      detail={(id) => <QuestionDetail id={id} />}
    />
  );
}
