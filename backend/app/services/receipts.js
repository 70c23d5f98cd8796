// An answer can hold members' words, so it is sealed with a key that only the same request can give.
import { hash } from 'node:crypto';
import { keyedHash, seal, unseal } from '../keys.js';
import { findReceipt, insertReceipt } from '../models/receipts.js';
import { lockName } from '../models/sql.js';
import { inTransaction } from './transaction.js';

/**
 * Runs `work(ctx)`, which gives text, unless it has succeeded for the same `request` in the last hour;
 * then gives that text again. A repeat that arrives during the first waits for it.
 */
export function onceFor(outer, request, work) {
  const key = keyedHash(outer.keys.receipt, JSON.stringify(request));
  const id = hash('sha256', key, 'base64url');
  return inTransaction(outer, async (ctx) => {
    await lockName(ctx, id);
    const receipt = await findReceipt(ctx, id);
    if (receipt) return unseal(key, receipt.answer);
    const answer = await work(ctx);
    await insertReceipt(ctx, { id, answer: seal(key, answer) });
    return answer;
  });
}
