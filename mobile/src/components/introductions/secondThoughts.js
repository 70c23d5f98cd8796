import { useTranslation } from 'react-i18next';
import Button from '../layout/button';
import Row from '../layout/row';

/** What a member who has answered can still change. */
export default function SecondThoughts({
  introduction: { state, step, myAnswer, moveAsked },
  onAsk,
}) {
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
