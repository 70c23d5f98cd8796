import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useIntroductionQuery } from '../../store/introductions';
import { radii } from '../../theme';
import Button from '../layout/button';
import Card from '../layout/card';
import Notice from '../layout/notice';
import QueryView from '../layout/queryView';
import Screen from '../layout/screen';
import MatchmakerNote from '../people/matchmakerNote';
import MemberDetails from '../people/memberDetails';
import PhotoCarousel from '../people/photoCarousel';
import { Answers, FeedbackButton, OpenChat, SecondThoughts } from './actions';
import { useRefetchAt } from '../layout/hooks/useRefetchAt';
import MeetingCard from './meetingCard';
import ReasonSheet from './reasonSheet';
import Standing from './standing';
import Timeline from './timeline';

const FOOTERS = { answer: Answers, feedback: FeedbackButton, mutual: OpenChat };
const ON_THE_DAY = ['arrive', 'talk', 'leave'];

function Details({ introduction, onAsk }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { step, partner, note, matchmakerName, moveAsked } = introduction;
  if (step === 'ended') {
    return (
      <Button
        variant="secondary"
        title={t('introductions.backToAll')}
        onPress={() => navigation.popTo('Introductions')}
      />
    );
  }
  const onTheDay = ON_THE_DAY.map((part) => ({
    title: t(`introductions.day.${part}.title`),
    text: t(`introductions.day.${part}.text`),
  }));
  return (
    <>
      {step === 'meet' && moveAsked && (
        <Notice tone="waiting" text={t('introductions.moveAsked')} />
      )}
      {step !== 'meet' && <MatchmakerNote note={note} name={matchmakerName} />}
      {step !== 'rearranging' && <MeetingCard introduction={introduction} />}
      {step === 'meet' && (
        <>
          <Card title={t('introductions.day.title')}>
            <Timeline steps={onTheDay} />
          </Card>
          <MatchmakerNote note={note} name={matchmakerName} />
        </>
      )}
      {partner && (
        <Card>
          {step === 'answer' && <PhotoCarousel member={partner} style={styles.photos} />}
          <MemberDetails member={partner} />
          <Button
            compact
            variant="secondary"
            title={t('introductions.seeProfile')}
            onPress={() => navigation.navigate('Member', { id: partner.id })}
          />
        </Card>
      )}
      {['waiting', 'rearranging', 'meet'].includes(step) && (
        <SecondThoughts introduction={introduction} onAsk={onAsk} />
      )}
    </>
  );
}

export default function IntroductionScreen({ route }) {
  const { t } = useTranslation();
  const { id } = route.params;
  const query = useIntroductionQuery(id);
  const [asking, setAsking] = useState(null);
  const introduction = query.currentData;
  useRefetchAt(query, introduction?.step === 'meet' ? introduction.at : null);

  const Footer =
    introduction?.step === 'mutual' && !introduction.partner ? null : FOOTERS[introduction?.step];
  const onAsk = (purpose) => setAsking({ purpose, version: introduction.version });
  return (
    <Screen
      scroll
      title={t('introductions.one')}
      footer={Footer && <Footer introduction={introduction} onAsk={onAsk} />}
    >
      <QueryView query={query}>
        {() => (
          <>
            <Standing introduction={introduction} />
            <Details introduction={introduction} onAsk={onAsk} />
          </>
        )}
      </QueryView>
      {asking && <ReasonSheet id={id} {...asking} onClose={() => setAsking(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photos: { borderRadius: radii.control, overflow: 'hidden' },
});
