import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useMarkSuggestionsSeenMutation } from '../../../../store/suggestions';

const VIEWABILITY = { itemVisiblePercentThreshold: 40 };

/** Counts the cards that have been on screen, and tells the server; offline, after the next fetch. */
export function useSeenCards(cards, fetchedAt) {
  const isFocused = useIsFocused();
  const [reached, setReached] = useState(0);
  const [lookedAt, setLookedAt] = useState([]);
  const [markSeen] = useMarkSuggestionsSeenMutation();
  const isLookedAt = ({ member }) => lookedAt.includes(member.id);
  const idsOf = (some) => some.map(({ member }) => member.id);
  const untold = idsOf(cards.filter((card) => !card.seen && isLookedAt(card))).join();

  // By place, since the list says nothing when a card slides up after a pass, or flies by in a quick scroll.
  const onViewableItemsChanged = useCallback(
    ({ viewableItems }) => setReached(Math.max(0, ...viewableItems.map(({ index }) => index + 1))),
    [],
  );
  const newlyShown = cards.slice(0, isFocused ? reached : 0).filter((card) => !isLookedAt(card));
  if (newlyShown.length > 0) setLookedAt([...lookedAt, ...idsOf(newlyShown)]);

  useEffect(() => {
    if (untold) markSeen(untold.split(','));
  }, [untold, fetchedAt, markSeen]);

  return {
    seen: cards.filter((card) => card.seen || isLookedAt(card)).length,
    listProps: {
      viewabilityConfig: VIEWABILITY,
      onViewableItemsChanged,
      onEndReached: () => setReached(cards.length),
      onEndReachedThreshold: 0.1,
    },
  };
}
