import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useMarkSuggestionsSeenMutation } from '../../../../store/suggestions';

const VIEWABILITY = { itemVisiblePercentThreshold: 40 };

/** Counts the cards that have been on screen, and tells the server; offline, after the next fetch. */
export function useSeenCards(cards, fetchedAt) {
  const list = useRef(null);
  const isFocused = useIsFocused();
  const [lookedAt, setLookedAt] = useState([]);
  const [markSeen] = useMarkSuggestionsSeenMutation();
  const isLookedAt = ({ member }) => lookedAt.includes(member.id);
  const idsOf = (some) => some.map(({ member }) => member.id).join();
  const untold = idsOf(cards.filter((card) => !card.seen && isLookedAt(card)));
  const order = idsOf(cards);

  const onViewableItemsChanged = useCallback(({ viewableItems }) => {
    const ids = viewableItems.flatMap(({ item }) => item?.member.id ?? []);
    setLookedAt((before) => [...new Set([...before, ...ids])]);
  }, []);

  // The list goes by position, so it would miss a card that takes the place of another.
  useEffect(() => {
    if (isFocused) list.current?.recomputeViewableItems();
  }, [order, isFocused]);

  useEffect(() => {
    if (untold) markSeen(untold.split(','));
  }, [untold, fetchedAt, markSeen]);

  return {
    seen: cards.filter((card) => card.seen || isLookedAt(card)).length,
    listProps: { ref: list, viewabilityConfig: VIEWABILITY, onViewableItemsChanged },
  };
}
