import { api } from './api';

/** Takes a member out of every cached list at once, whether or not fetching it again succeeds. */
export function dropFromLists(id, { dispatch, getState }) {
  const isSomeoneElse = (item) => (item.member ?? item).id !== id;
  const dropFrom = (data) => {
    for (const page of data?.pages ?? [data]) {
      if (page?.items) page.items = page.items.filter(isSomeoneElse);
    }
  };
  const lists = api.util.selectInvalidatedBy(getState(), ['Members']);
  for (const { endpointName, originalArgs } of lists)
    dispatch(api.util.updateQueryData(endpointName, originalArgs, dropFrom));
}

/** For `onQueryStarted` of a mutation that blocks someone. `id` is theirs, where it is known. */
export async function forgetBlocked(id, store) {
  // The caller shows a failure.
  if (!(await store.queryFulfilled.catch(() => false))) return;
  if (id) dropFromLists(id, store);
  store.dispatch(api.util.invalidateTags(['Members', 'Relations']));
}
