import { useTranslation } from 'react-i18next';
import ChangeOrEnd from './changeOrEnd';

/** What a member who has answered can still change. */
export default function SecondThoughts({
  introduction: { state, step, myAnswer, moveAsked },
  onAsk,
}) {
  const { t } = useTranslation();
  const [move, end] = state === 'accepted' ? ['askToMove', 'cancel'] : ['anotherTime', 'decline'];
  const mayMove = step !== 'rearranging' && !moveAsked && myAnswer === 'accept';
  return (
    <ChangeOrEnd
      change={mayMove && { title: t('introductions.askToMove'), onPress: () => onAsk(move) }}
      end={{ title: t(`introductions.${end}`), onPress: () => onAsk(end) }}
    />
  );
}
