import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../layout/button';
import { useRefetchAt } from '../layout/hooks/useRefetchAt';
import QueryView from '../layout/queryView';
import Screen from '../layout/screen';
import ChatButton from '../people/chatButton';
import MatchmakerNote from '../people/matchmakerNote';
import Answers from './answers';
import Headline from './headline';
import MeetingCard from './meetingCard';
import MyFeedback from './myFeedback';
import OnTheDay from './onTheDay';
import PartnerCard from './partnerCard';
import ReasonSheet from './reasonSheet';
import SecondThoughts from './secondThoughts';
import { useIntroduction } from './useIntroduction';

const Note = ({ introduction }) => (
  <MatchmakerNote note={introduction.note} name={introduction.matchmakerName} />
);

function BackToAll() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="secondary"
      title={t('introductions.backToAll')}
      onPress={() => navigation.popTo('Introductions')}
    />
  );
}

/** What each step shows below its headline. */
const PARTS = {
  answer: [Note, MeetingCard, PartnerCard],
  waiting: [MeetingCard, PartnerCard, Note, SecondThoughts],
  rearranging: [PartnerCard, Note, SecondThoughts],
  meet: [MeetingCard, OnTheDay, PartnerCard, Note, SecondThoughts],
  feedback: [MeetingCard, PartnerCard],
  feedbackSent: [MyFeedback, PartnerCard, MeetingCard, BackToAll],
  mutual: [PartnerCard, MyFeedback, MeetingCard],
  ended: [BackToAll],
};

export default function IntroductionScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useIntroduction(id);
  const [asking, setAsking] = useState(null);
  const introduction = query.currentData;
  const { step, partner, version, at } = introduction ?? {};
  useRefetchAt(query, step === 'meet' ? at : null);

  const shared = { introduction, onAsk: (purpose) => setAsking({ purpose, version }) };

  function footer() {
    if (step === 'answer') return <Answers {...shared} />;
    if (step === 'mutual' && partner)
      return <ChatButton member={partner} title={t('introductions.openChat')} />;
    if (step !== 'feedback') return null;
    return (
      <Button
        title={t('introductions.feedback.open')}
        onPress={() => navigation.navigate('MeetingFeedback', { id })}
      />
    );
  }

  // Keyed, so that a new step is read from its headline and not from where the last was scrolled to.
  return (
    <>
      <Screen key={step} scroll title={t('introductions.one')} footer={footer()}>
        <QueryView query={query}>
          {() => (
            <>
              <Headline introduction={introduction} />
              {PARTS[step].map((Part, index) => (
                <Part key={`${step} ${index}`} {...shared} />
              ))}
            </>
          )}
        </QueryView>
      </Screen>
      {asking && <ReasonSheet id={id} {...asking} onClose={() => setAsking(null)} />}
    </>
  );
}
