import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { socket } from '../../../services/backend';

/** Fetches a query again on returning to its screen, and after a gap in the connection. */
export function useStayFresh({ refetch, isUninitialized }) {
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (isUninitialized) return;
    const stops = [
      socket.on('ready', () => navigation?.isFocused() !== false && refetch()),
      navigation?.addListener('focus', () => refetch()),
    ];
    return () => stops.forEach((stop) => stop?.());
  }, [navigation, refetch, isUninitialized]);
}
