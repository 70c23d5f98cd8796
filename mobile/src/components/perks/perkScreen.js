import { useTranslation } from 'react-i18next';
import { hasExpired } from '#rules/perk.js';
import { now } from '../../services/backend';
import { useAskAboutPerkMutation, usePerkQuery } from '../../store/perks';
import Article from '../layout/article';
import Notice from '../layout/notice';
import QueryView from '../layout/queryView';
import ReplyForm from '../layout/replyForm';
import Screen from '../layout/screen';
import Text from '../layout/text';
import { perkByline } from '../people/perkByline';
import PerkThread from '../people/perkThread';

export default function PerkScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const [ask] = useAskAboutPerkMutation();
  return (
    <Screen scroll ground="card" title={t('perks.title')}>
      <QueryView query={usePerkQuery(id)}>
        {(perk) => (
          <>
            <Article title={perk.title} byline={perkByline(perk)} body={perk.body} />
            <Text variant="subheading">{t('perks.questions')}</Text>
            <PerkThread
              questions={perk.questions}
              names={{ member: t('support.you'), agent: perk.vendorName }}
              reader="member"
            />
            {perk.questions.some(({ reply }) => !reply) && (
              <Notice tone="waiting" text={t('support.waiting')} />
            )}
            {hasExpired(perk, now()) ? (
              <Notice text={t('errors.perkExpired')} />
            ) : (
              <ReplyForm
                key={id}
                threadId={id}
                label={t('perks.question')}
                hint={t('perks.private')}
                onSend={(post) => ask({ id, ...post }).unwrap()}
              />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
