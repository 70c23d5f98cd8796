import { useTranslation } from 'react-i18next';
import { openingOn } from '#rules/hours.js';
import { shiftDate } from '#rules/time.js';
import { formatDay } from '../../../services/format';
import { useCentresQuery } from '../../../store/centres';
import EmptyState from '../../layout/emptyState';

const DAYS_SEARCHED = 60;

export default function ClosedDay({ board: { centreId, date }, onChoose }) {
  const { t } = useTranslation();
  const centre = useCentresQuery().data?.find(({ id }) => id === centreId);
  const following = Array.from({ length: DAYS_SEARCHED }, (_, days) => shiftDate(date, days + 1));
  const reopens = centre && following.find((day) => openingOn(centre, day));
  return (
    <EmptyState
      icon="moon-outline"
      title={t('dayBoard.closed', { day: formatDay(date) })}
      text={t('dayBoard.closedText')}
      action={
        reopens && {
          title: t('dayBoard.goTo', { day: formatDay(reopens) }),
          onPress: () => onChoose(reopens),
        }
      }
    />
  );
}
