import { useIsFocused } from '@react-navigation/native';
import { useMe } from '../../../store/me';
import { useSuggestionsQuery } from '../../../store/suggestions';
import { useRefetchAt } from '../../layout/hooks/useRefetchAt';
import QueryView from '../../layout/queryView';
import { useOwnMatchRequest } from '../../people/hooks/useOwnMatchRequest';
import DayList from './dayList';

export default function SuggestedPane() {
  // A new day or new criteria start again from the top.
  const { criteria } = useMe();
  const query = useSuggestionsQuery();
  useOwnMatchRequest();
  // Fetching a list counts as being shown it, so the next one waits until the member is here.
  useRefetchAt(query, useIsFocused() ? query.data?.nextListAt : undefined);
  return (
    <QueryView query={query}>
      {(list) => (
        <DayList
          key={JSON.stringify([list.date, criteria])}
          list={list}
          fetchedAt={query.fulfilledTimeStamp}
        />
      )}
    </QueryView>
  );
}
