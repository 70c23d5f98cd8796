import { useTranslation } from 'react-i18next';
import { useMatchmakersQuery } from '../../../store/console/matchmaking';
import { useMe } from '../../../store/me';
import MenuChip from './menuChip';

/** The value is a matchmaker's id, or nothing for them all. `more` are further choices. */
export default function MatchmakerChip({ more = [], ...chip }) {
  const { t } = useTranslation();
  const { user } = useMe();
  const { data: matchmakers = [] } = useMatchmakersQuery();
  const colleagues = matchmakers.filter(({ id }) => id !== user.id);
  return (
    <MenuChip
      label={t('matchmaking.matchmaker')}
      icon="person-outline"
      choices={[
        { label: t('matchmaking.allMatchmakers') },
        { value: user.id, label: t('matchmaking.mine') },
        ...more,
        ...colleagues.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      {...chip}
    />
  );
}
