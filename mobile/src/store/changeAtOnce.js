import { api } from './api';

/** Changes a cached answer ahead of the server, and takes the change back if the server refuses. */
export async function changeAtOnce({ dispatch, queryFulfilled }, endpoint, arg, recipe) {
  const change = () => dispatch(api.util.updateQueryData(endpoint, arg, recipe));
  let patch = change();
  queryFulfilled.catch(() => {
    patch.undo();
    patch = null;
  });
  // An answer that is already on its way predates the change, and would bring the row back.
  const older = await dispatch(api.util.getRunningQueryThunk(endpoint, arg));
  if (older?.isSuccess && patch) patch = change();
}
