import { create as createAxios, isAxiosError } from 'axios';
import { z } from 'zod';
import { SECOND } from '#rules/time.js';
import { withRetryKeys } from './retryKeys';
import { createSignal } from './signal';

const STORAGE_KEY = 'session.v1';
const CALL_TIME_LIMIT = 15 * SECOND;

const storedTokens = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: z.object({ id: z.string(), role: z.string() }),
});

const signedOut = () => ({ status: 401, code: 'signInNeeded' });

/** Every failed call rejects with { status, code, fields?, details? }. Status 0 means no answer. */
function asFailure(error) {
  if (!isAxiosError(error)) return error;
  if (!error.response)
    return {
      status: 0,
      code: /^(ECONNABORTED|ETIMEDOUT)$/.test(error.code) ? 'timeout' : 'offline',
    };
  const { status, data } = error.response;
  return {
    status,
    code: data?.code ?? 'unavailable',
    fields: data?.fields,
    details: data?.details,
  };
}

// Outside a browser axios may label a call that has no body as a form, which the server refuses.
const labelled = (config) =>
  config.data === undefined
    ? { ...config, headers: { ...config.headers, 'content-type': false } }
    : config;

/** Who is signed in, and the one HTTP client. `storage` has getItem, setItem and removeItem. */
export function createSession({ address, storage, timeout = CALL_TIME_LIMIT }) {
  const http = createAxios({ baseURL: address, timeout });
  const account = createSignal(null);
  const reachable = createSignal(true);
  let tokens = null;
  let refreshing = null;
  let clockOffset = 0;

  async function call(config) {
    try {
      const { data, headers } = await http(labelled(config));
      if (headers['x-server-time']) clockOffset = Date.parse(headers['x-server-time']) - Date.now();
      reachable.set(true);
      return data;
    } catch (error) {
      const failure = asFailure(error);
      reachable.set(failure.code !== 'offline');
      throw failure;
    }
  }

  function adopt(next) {
    tokens = next;
    if (next?.user.id !== account.get()?.id) account.set(next?.user ?? null);
  }

  async function keep(next) {
    await (next
      ? storage.setItem(STORAGE_KEY, JSON.stringify(next))
      : storage.removeItem(STORAGE_KEY));
    adopt(next);
  }

  const readStored = async () =>
    storedTokens.safeParse(JSON.parse((await storage.getItem(STORAGE_KEY)) ?? 'null')).data ?? null;

  async function renewTokens() {
    const before = tokens;
    // Another browser tab may have rotated the token, or changed the account.
    const stored = await readStored();
    if (stored?.user.id !== before.user.id) return adopt(stored);
    const renewed = await call({
      method: 'POST',
      url: '/auth/refresh',
      data: { refreshToken: stored.refreshToken },
    }).catch((failure) => {
      if (failure.status !== 401) throw failure;
      return null;
    });
    if (tokens === before) await keep(renewed);
  }

  /** Replaces a token that the server refused. Callers share one refresh; only a 401 signs out. */
  async function refresh(refusedToken) {
    if (tokens?.accessToken !== refusedToken) return;
    refreshing ??= renewTokens().finally(() => (refreshing = null));
    await refreshing;
  }

  async function request(config) {
    if (!tokens) return call(config);
    const { accessToken, user } = tokens;
    const callWith = (token) =>
      call({ ...config, headers: { ...config.headers, authorization: `Bearer ${token}` } });
    try {
      return await callWith(accessToken);
    } catch (failure) {
      if (failure.status !== 401) throw failure;
    }
    await refresh(accessToken);
    // One account's request is never retried as another's.
    if (tokens?.user.id !== user.id) throw signedOut();
    return callWith(tokens.accessToken).catch(async (failure) => {
      if (failure.status === 401 && tokens?.user.id === user.id) await keep(null);
      throw failure;
    });
  }

  return {
    address,
    /** { id, role }, or null. */
    account,
    reachable,
    request: withRetryKeys(request),
    refresh,
    accessToken: () => tokens?.accessToken,
    /** The server's time, whatever the phone's clock says. */
    now: () => new Date(Date.now() + clockOffset),
    restore: async () => adopt(await readStored()),
    /** Posts to a route that answers with tokens. */
    enter: async (url, data) => keep(await call({ method: 'POST', url, data })),
    leave: () => keep(null),
  };
}
