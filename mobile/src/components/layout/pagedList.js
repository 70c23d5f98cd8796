import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { itemsOf } from '../../store/api';
import { space } from '../../theme';
import EmptyState from './emptyState';
import Failure from './failure';
import { useFirstPageOnLeaving } from './hooks/useFirstPageOnLeaving';
import { useStayFresh } from './hooks/useStayFresh';
import ListCell from './listCell';
import Loading from './loading';
import StaleNotice, { hasAnswer } from './staleNotice';

const Gap = () => <View style={styles.gap} />;

/** An endless list over a pagedQuery. `empty` is EmptyState's props; `cards` spaces the rows out. */
export default function PagedList({
  query,
  renderItem,
  keyOf = (item) => item.id,
  header,
  empty,
  cards,
  ...list
}) {
  useStayFresh(query);
  useFirstPageOnLeaving(query);
  const [isPulled, setPulled] = useState(false);
  const isAnswered = hasAnswer(query);
  const { currentData } = query;
  const items = useMemo(
    () => (isAnswered ? itemsOf({ currentData }) : []),
    [isAnswered, currentData],
  );

  function pull() {
    setPulled(true);
    query.refetch().finally(() => setPulled(false));
  }

  const waiting = query.isError ? (
    <Failure error={query.error} onRetry={query.refetch} />
  ) : (
    <Loading />
  );
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => renderItem(item, index)}
      ListHeaderComponent={
        <>
          {header}
          {isAnswered && <StaleNotice query={query} />}
        </>
      }
      ListEmptyComponent={isAnswered ? <EmptyState {...empty} /> : waiting}
      ListFooterComponent={query.isFetchingNextPage ? <Loading /> : null}
      ItemSeparatorComponent={cards ? Gap : undefined}
      contentContainerStyle={cards ? styles.cards : undefined}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      onEndReached={() => query.hasNextPage && query.fetchNextPage()}
      onEndReachedThreshold={1}
      refreshing={isPulled}
      onRefresh={pull}
      {...list}
    />
  );
}

const styles = StyleSheet.create({
  cards: { padding: space.lg },
  gap: { height: space.md },
});
