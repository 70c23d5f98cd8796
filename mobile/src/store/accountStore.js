import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { createTransform, persistReducer, persistStore } from 'redux-persist';
import { api, firstPageOf, unstored } from './api';
import { dropWithdrawn, keepOutdated } from './cacheRules';

// The version is in the key: a cache in an older shape is not read, and is fetched again.
const cacheKey = (accountId) => `cache.v1:${accountId}`;

// The whole is bounded by the number of endpoints, and a run of profiles cannot push Home out.
const STORED_AN_ENDPOINT = 20;

const isStorable = (query) => query.data !== undefined && !unstored.has(query.endpointName);
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

// Only answers are stored, the most recent ones, and none from an endpoint in `unstored`.
function recentAnswers({ queries, provided }) {
  const counts = {};
  const hasRoom = (name) => (counts[name] = (counts[name] ?? 0) + 1) <= STORED_AN_ENDPOINT;
  const kept = Object.entries(queries)
    .sort(([, a], [, b]) => (b.fulfilledTimeStamp ?? 0) - (a.fulfilledTimeStamp ?? 0))
    .filter(([, query]) => isStorable(query) && hasRoom(query.endpointName))
    .map(([key, { error, ...query }]) => [
      key,
      { ...query, status: 'fulfilled', data: firstPageOf(query.data) },
    ]);
  const stored = Object.fromEntries(kept);
  const storedKeys = (keys) => keys.filter((key) => key in stored);
  return {
    queries: stored,
    mutations: {},
    provided: {
      tags: mapValues(provided.tags, (byId) => mapValues(byId, storedKeys)),
      keys: Object.fromEntries(kept.map(([key]) => [key, provided.keys[key] ?? []])),
    },
  };
}

/** Each sign-in gets its own store, so that nothing can pass from one account to the next. */
export function createAccountStore(account) {
  // Members' records are never left on an employee's computer.
  const isStored = account?.role === 'member';
  const reducer = combineReducers({ [api.reducerPath]: api.reducer });
  const persisted = {
    key: cacheKey(account?.id),
    keyPrefix: '',
    storage: AsyncStorage,
    transforms: [createTransform(recentAnswers, null, { whitelist: [api.reducerPath] })],
    // RTK Query takes what was stored into its own state.
    stateReconciler: false,
    throttle: 200,
    timeout: 0,
  };
  const store = configureStore({
    reducer: isStored ? persistReducer(persisted, reducer) : reducer,
    middleware: (defaults) =>
      defaults({ serializableCheck: false, immutableCheck: false }).concat(
        isStored ? [keepOutdated] : [],
        dropWithdrawn,
        api.middleware,
      ),
  });

  let persistor;
  const restored = isStored
    ? new Promise((resolve) => (persistor = persistStore(store, null, resolve)))
    : Promise.resolve();

  async function discard() {
    persistor?.pause();
    await persistor?.flush();
    store.dispatch(api.util.resetApiState());
    await persistor?.purge();
  }
  return { store, restored, discard };
}
