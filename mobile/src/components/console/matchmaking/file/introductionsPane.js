import { useTranslation } from 'react-i18next';
import { isLive } from '#rules/introduction.js';
import Button from '../../../layout/button';
import Card from '../../../layout/card';
import EmptyState from '../../../layout/emptyState';
import MeetingDetails from '../../shared/meetings/meetingDetails';
import Pane from '../../shared/pane';

/** `firstId`, then the live introductions, soonest first, then the past ones with their feedback. */
export default function IntroductionsPane({ introductions, firstId, onFindPartner }) {
  const { t } = useTranslation();
  const live = introductions.filter(isLive).sort((one, other) => one.at.localeCompare(other.at));
  const past = introductions.filter((introduction) => !isLive(introduction));
  const ordered = [...live, ...past].sort(
    (one, other) => (other.id === firstId) - (one.id === firstId),
  );
  const findPartner = onFindPartner && {
    title: t('matchmaking.file.findPartner'),
    onPress: onFindPartner,
  };

  if (introductions.length === 0)
    return (
      <EmptyState
        icon="people-outline"
        text={t('matchmaking.file.noIntroductions')}
        action={findPartner}
      />
    );
  return (
    <Pane>
      {live.length === 0 && findPartner && <Button variant="secondary" {...findPartner} />}
      {ordered.map((introduction) => (
        <Card key={introduction.id}>
          <MeetingDetails introduction={introduction} />
        </Card>
      ))}
    </Pane>
  );
}
