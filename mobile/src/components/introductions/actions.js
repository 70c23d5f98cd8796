import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatDayTime } from '../../services/format';
import { describeFailure } from '../../services/wording';
import { useActOnIntroductionMutation } from '../../store/introductions';
import Button from '../layout/button';
import Notice from '../layout/notice';
import Row from '../layout/row';
import Text from '../layout/text';
import ChatButton from '../people/chatButton';

/** The three answers to an invitation. `onAsk(purpose)` opens the sheet that takes a reason. */
export function Answers({ introduction: { id, version, respondBy }, onAsk }) {
  const { t } = useTranslation();
  const [act, { isLoading, error }] = useActOnIntroductionMutation();
  return (
    <>
      {error && <Notice tone="danger" text={describeFailure(error)} />}
      <Text variant="small" color="waiting" bold center>
        {t('introductions.answerBy', { when: formatDayTime(respondBy) })}
      </Text>
      <Button
        title={t('introductions.accept')}
        loading={isLoading}
        onPress={() => act({ id, version, action: 'answer', answer: 'accept' })}
      />
      <Row>
        <Button
          compact
          grow
          variant="secondary"
          title={t('introductions.anotherTime')}
          onPress={() => onAsk('anotherTime')}
        />
        <Button
          compact
          grow
          variant="quiet"
          title={t('introductions.decline')}
          onPress={() => onAsk('decline')}
        />
      </Row>
    </>
  );
}

/** What a member who has answered can still change. */
export function SecondThoughts({ introduction: { state, step, myAnswer, moveAsked }, onAsk }) {
  const { t } = useTranslation();
  const isConfirmed = state === 'accepted';
  const mayMove = step !== 'rearranging' && !moveAsked && myAnswer === 'accept';
  return (
    <Row>
      {mayMove && (
        <Button
          compact
          grow
          variant="secondary"
          title={t('introductions.askToMove')}
          onPress={() => onAsk(isConfirmed ? 'askToMove' : 'anotherTime')}
        />
      )}
      <Button
        compact
        grow
        variant="quietDanger"
        title={t(`introductions.${isConfirmed ? 'cancel' : 'decline'}`)}
        onPress={() => onAsk(isConfirmed ? 'cancel' : 'decline')}
      />
    </Row>
  );
}

export function FeedbackButton({ introduction: { id } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      title={t('introductions.feedback.open')}
      onPress={() => navigation.navigate('MeetingFeedback', { id })}
    />
  );
}

export function OpenChat({ introduction: { partner } }) {
  const { t } = useTranslation();
  return <ChatButton member={partner} title={t('introductions.openChat')} />;
}
