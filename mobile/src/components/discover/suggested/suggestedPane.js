import { useIsFocused } from '@react-navigation/native';
import { useSuggestionsQuery } from '../../../store/suggestions';
import { useRefetchAt } from '../../layout/hooks/useRefetchAt';
import QueryView from '../../layout/queryView';
import DayList from './dayList';

export default function SuggestedPane() {
  const query = useSuggestionsQuery();
  // Fetching a list counts as being shown it, so the next one waits until the member is here.
  useRefetchAt(query, useIsFocused() ? query.data?.nextListAt : undefined);
  return (
    <QueryView query={query}>
      {(list) => <DayList key={list.date} list={list} fetchedAt={query.fulfilledTimeStamp} />}
    </QueryView>
  );
}
