import { useEffect } from 'react';
import { useDispatch } from 'react-redux';
import { api, firstPageOf } from '../../../store/api';

/** A list opens at its top, and would otherwise fetch every page of the last visit again, in turn. */
export function useFirstPageOnLeaving({ endpointName, originalArgs, currentData }) {
  const dispatch = useDispatch();
  // The arguments are a new object after each fetch.
  const longList = currentData?.pages.length > 1 && JSON.stringify({ endpointName, originalArgs });
  useEffect(() => {
    if (!longList) return;
    const left = JSON.parse(longList);
    return () =>
      void dispatch(api.util.updateQueryData(left.endpointName, left.originalArgs, firstPageOf));
  }, [dispatch, longList]);
}
