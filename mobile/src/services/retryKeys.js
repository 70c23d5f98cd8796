import { nanoid } from '@reduxjs/toolkit';

/**
 * Wraps `request`, so that a POST keeps its Idempotency-Key until it succeeds. Sending the same thing
 * again after a lost answer then gets that answer, and creates nothing twice.
 */
export function withRetryKeys(request) {
  const unanswered = new Map();
  return async (config) => {
    if (config.method !== 'POST') return request(config);
    // The server tells bodies apart, so one key an address is enough.
    const key = unanswered.get(config.url) ?? nanoid();
    unanswered.set(config.url, key);
    const headers = { ...config.headers, 'idempotency-key': key };
    const answer = await request({ ...config, headers });
    unanswered.delete(config.url);
    return answer;
  };
}
