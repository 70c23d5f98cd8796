import AsyncStorage from '@react-native-async-storage/async-storage';
import { SECOND } from '#rules/time.js';
import { session } from '../services/backend';
import { eraseCachedFiles } from '../services/cachedFiles';
import { forgetLink } from '../services/links';
import { queuedPhotos } from '../services/queuedPhotos';
import { api, defineEndpoints } from './api';

const savesMe = (method, url) => ({
  query: (data) => ({ method, url, data }),
  async onQueryStarted(_, { dispatch, queryFulfilled }) {
    // The caller shows a failure.
    const { data } = await queryFulfilled.catch(() => ({}));
    if (data) dispatch(api.util.updateQueryData('me', undefined, () => data));
  },
});

export const {
  useMeQuery,
  useSaveProfileMutation,
  useSaveCriteriaMutation,
  useSaveSettingsMutation,
} = defineEndpoints([], (build) => ({
  me: build.query({ query: () => '/me', providesTags: ['Me'] }),
  saveProfile: build.mutation(savesMe('PUT', '/me/profile')),
  saveCriteria: build.mutation({ ...savesMe('PUT', '/me/criteria'), invalidatesTags: ['Members'] }),
  saveSettings: build.mutation(savesMe('PATCH', '/me/settings')),
}));

// Nearly every screen reads it, and none should be drawn again just because it is being fetched.
const ANSWER_ONLY = {
  refetchOnMountOrArgChange: false,
  selectFromResult: ({ data }) => ({ data }),
};

/** { user, profile, criteria }. It is loaded before any signed-in screen shows. */
export const useMe = () => useMeQuery(undefined, ANSWER_ONLY).data;

/** Leaves, and erases all that this device stored under the account's id. */
export async function forgetAccount(id) {
  forgetLink();
  await session.leave();
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(id));
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  await Promise.all([queuedPhotos.drop(id), eraseCachedFiles()]);
}

export async function signOut() {
  const { id } = session.account.get();
  // Signing out works offline too; the session then ends by itself, unused.
  await session
    .request({ method: 'POST', url: '/auth/logout', timeout: 3 * SECOND })
    .catch(() => {});
  await forgetAccount(id);
}
