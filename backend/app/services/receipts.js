// An answer can hold members' words, so it is sealed with a key that only the same request can give.
import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';
import { keyedHash } from '../keys.js';
import { findReceipt, insertReceipt } from '../models/receipts.js';
import { lockName } from '../models/sql.js';
import { inTransaction } from './transaction.js';

const CIPHER = 'aes-256-gcm';

function seal(key, text) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv(CIPHER, key, nonce);
  const sealed = Buffer.concat([cipher.update(text), cipher.final()]);
  return [nonce, cipher.getAuthTag(), sealed].map((part) => part.toString('base64')).join();
}

function unseal(key, stored) {
  const [nonce, tag, sealed] = stored.split(',').map((part) => Buffer.from(part, 'base64'));
  const decipher = createDecipheriv(CIPHER, key, nonce).setAuthTag(tag);
  return Buffer.concat([decipher.update(sealed), decipher.final()]).toString();
}

/**
 * Runs `work(ctx)`, which gives text, unless it has succeeded for the same `request` in the last hour;
 * then gives that text again. A repeat that arrives during the first waits for it.
 */
export function onceFor(outer, request, work) {
  const key = Buffer.from(keyedHash(outer.keys.receipt, JSON.stringify(request)), 'base64url');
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
