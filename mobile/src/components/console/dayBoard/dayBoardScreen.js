import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { plainDate } from '#rules/fields.js';
import { taiwanDate } from '#rules/time.js';
import { CENTRE_IDS } from '#rules/vocabulary.js';
import { toast } from '../../../services/dialogs';
import { printPage } from '../../../services/printing';
import { useDeskCentre } from '../../../store/console/desk';
import { useDayBoardQuery } from '../../../store/console/matchmaking';
import Button from '../../layout/button';
import { useIsWide } from '../../layout/hooks/useIsWide';
import IconButton from '../../layout/iconButton';
import QueryView from '../../layout/queryView';
import CentreChip from '../shared/centreChip';
import DateSheet from '../shared/dateSheet';
import DateStepper from '../shared/dateStepper';
import { useNow } from '../shared/hooks/useNow';
import ToolbarScreen from '../shared/toolbarScreen';
import Day from './day';
import { daySheet } from './daySheet';

export default function DayBoardScreen({ route, navigation }) {
  const { t } = useTranslation();
  const now = useNow();
  const isWide = useIsWide();
  const [asList, setAsList] = useState(false);
  const [isPicking, setPicking] = useState(false);
  const { centreId = CENTRE_IDS[0], setCentre, isLoading } = useDeskCentre();
  const today = taiwanDate(now);
  const date = plainDate.safeParse(route.params?.date).data ?? today;
  const query = useDayBoardQuery({ centreId, date }, { skip: isLoading });
  const board = query.currentData;

  const chooseDate = (next) => navigation.setParams({ date: next });
  const shownDate = { value: date, today, onChange: chooseDate };
  const printing = {
    icon: 'print-outline',
    disabled: !board?.items.length,
    onPress: () => printPage(daySheet(board, now)).catch(() => toast(t('dayBoard.cannotPrint'))),
  };

  return (
    <ToolbarScreen
      title={t('dayBoard.title')}
      tools={
        <>
          <DateStepper {...shownDate} onPick={() => setPicking(true)} />
          <CentreChip value={centreId} onChange={setCentre} />
        </>
      }
      actions={
        isWide ? (
          <Button compact variant="secondary" title={t('dayBoard.print')} {...printing} />
        ) : (
          <>
            <IconButton
              icon={asList ? 'grid-outline' : 'list-outline'}
              label={t(asList ? 'dayBoard.asRooms' : 'dayBoard.glance')}
              color="primary"
              onPress={() => setAsList(!asList)}
            />
            <IconButton label={t('dayBoard.print')} color="primary" {...printing} />
          </>
        )
      }
    >
      <QueryView query={query}>
        {(shown) => (
          <Day
            key={`${centreId} ${date}`}
            board={shown}
            now={now}
            asList={asList}
            onChooseDate={chooseDate}
          />
        )}
      </QueryView>
      {isPicking && <DateSheet {...shownDate} onClose={() => setPicking(false)} />}
    </ToolbarScreen>
  );
}
