import { MINUTE } from '#rules/time.js';
import { session } from '../services/backend';
import { defineEndpoints } from './api';
import { forgetAccount } from './me';

export const { useOperatorQuery } = defineEndpoints([], (build) => ({
  operator: build.query({ query: () => '/operator' }),
}));

// These bypass the store, which would keep their passwords and data in memory.
export const changePassword = (data) =>
  session.request({ method: 'PUT', url: '/me/password', data });

export const signOutOtherDevices = () =>
  session.request({ method: 'DELETE', url: '/me/other-sessions' });

export const fetchMyData = () => session.request({ url: '/me/export', timeout: 2 * MINUTE });

export async function deleteAccount(data) {
  const { id } = session.account.get();
  await session.request({ method: 'DELETE', url: '/me', data });
  await forgetAccount(id);
}
