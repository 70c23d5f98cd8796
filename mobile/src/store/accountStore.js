import AsyncStorage from '@react-native-async-storage/async-storage';
import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { createTransform, persistReducer, persistStore } from 'redux-persist';
import { api, unstored } from './api';

// The version is in the key: a cache in an older shape is not read, and is fetched again.
const cacheKey = (accountId) => `cache.v1:${accountId}`;

const STORED_QUERIES = 60;

const firstPageOf = (data) =>
  data.pages ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) } : data;
const recency = ({ endpointName, fulfilledTimeStamp }) =>
  endpointName === 'me' ? Infinity : fulfilledTimeStamp;
const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value)]));

// Only answers are stored, the most recent ones, and none from an endpoint in `unstored`.
function recentAnswers({ queries, provided }) {
  const kept = Object.entries(queries)
    .filter(([, query]) => query.data && !unstored.has(query.endpointName))
    .sort(([, a], [, b]) => recency(b) - recency(a))
    .slice(0, STORED_QUERIES)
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
      defaults({ serializableCheck: false, immutableCheck: false }).concat(api.middleware),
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
