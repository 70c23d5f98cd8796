import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { socket } from '../../../services/backend';

// Pages are fetched one after another, so a longer list waits for a pull or a change.
const MOST_PAGES = 3;

/** Fetches a query again on returning to its screen, and after a gap in the connection. */
export function useStayFresh({ refetch, isUninitialized, currentData }) {
  const isSkipped = isUninitialized || currentData?.pages?.length > MOST_PAGES;
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (isSkipped) return;
    const stops = [
      socket.on('ready', () => navigation?.isFocused() !== false && refetch()),
      navigation?.addListener('focus', () => refetch()),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [navigation, refetch, isSkipped]);
}
