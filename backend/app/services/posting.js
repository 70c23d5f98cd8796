import { POSTS_A_DAY } from '#rules/support.js';
import { DAY } from '#rules/time.js';
import { signInNeeded } from '../errors.js';
import { lockUser } from '../models/users.js';
import { spend } from './allowances.js';

const POSTS = {
  code: 'tooManyPosts',
  limit: POSTS_A_DAY,
  window: DAY,
  what: 'tickets, replies and perk questions a day',
};

/** Comes before a member writes to an agent. The lock keeps a post from outliving a deletion. */
export async function admitPost(ctx, userId) {
  if ((await lockUser(ctx, userId)).status === 'deleted') throw signInNeeded();
  await spend(ctx, POSTS, userId);
}
