import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MINUTE } from '#rules/time.js';
import { itemsOf } from '../../../../store/api';
import { useDeskCentre } from '../../../../store/console/desk';
import { useMatchQueueInfiniteQuery } from '../../../../store/console/matchmaking';
import { useIsWide } from '../../../layout/hooks/useIsWide';
import ListDetail from '../../../layout/listDetail';
import CentreChip from '../../shared/centreChip';
import MatchmakerChip from '../../shared/matchmakerChip';
import ToolbarScreen from '../../shared/toolbarScreen';
import MemberFile from '../file/memberFile';
import QueueList from './queueList';
import TaskTiles from './taskTiles';

export default function QueueScreen({ route, navigation }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { id: selectedId, meeting } = route.params ?? {};
  const { centreId, setCentre, isLoading } = useDeskCentre();
  const showsQueue = isWide || !selectedId;
  const [owner, setOwner] = useState();
  const [task, setTask] = useState();
  // Time alone makes a proposal about to lapse or an outcome due, and no word comes of that.
  const query = useMatchQueueInfiniteQuery(
    { centreId, owner, task },
    { skip: isLoading || !showsQueue, pollingInterval: MINUTE },
  );
  const counts = query.data?.pages[0].counts;
  const [first] = itemsOf(query);

  // A request can have several rows, one for each live introduction.
  const isSelected = (item) => (meeting ? item.id === meeting : item.request.id === selectedId);
  function select({ request, introduction }) {
    const params = { id: request.id, meeting: introduction?.id };
    if (isWide) navigation.setParams(params);
    else navigation.push(route.name, params);
  }

  return (
    <ToolbarScreen
      title={t(showsQueue ? 'matchmaking.title' : 'matchmaking.file.open')}
      tools={
        showsQueue && (
          <>
            <CentreChip orAll value={centreId} onChange={setCentre} />
            <MatchmakerChip
              more={[{ value: 'none', label: t('matchmaking.unclaimed') }]}
              value={owner}
              onChange={setOwner}
            />
          </>
        )
      }
      pinned={showsQueue && <TaskTiles counts={counts} value={task} onChange={setTask} />}
    >
      <ListDetail
        listWidth={330}
        unselected={
          first
            ? {
                icon: 'heart-circle-outline',
                title: t(`matchmaking.task.${first.task}`),
                text: t(`matchmaking.advice.${first.task}`),
                action: {
                  title: t('matchmaking.queue.start'),
                  variant: 'primary',
                  onPress: () => select(first),
                },
              }
            : { icon: 'heart-circle-outline', text: t('unselected.matchmaking') }
        }
        list={() => <QueueList query={query} isSelected={isSelected} onSelect={select} />}
        detail={(requestId) => (
          <MemberFile key={meeting} requestId={requestId} meetingId={meeting} />
        )}
      />
    </ToolbarScreen>
  );
}
