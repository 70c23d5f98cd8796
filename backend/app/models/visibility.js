// The one definition of who may see whom. Every query that returns a member goes through it.
import { sql } from 'drizzle-orm';
import { profiles } from './tables/profiles.js';

/** Each side is an id or a column. */
export const unblockedBetween = (one, other) => sql`(
  not exists (select 1 from list_entries block
    where block.owner_id = ${one} and block.kind = 'block' and block.target_id = ${other})
  and not exists (select 1 from list_entries block
    where block.target_id = ${one} and block.kind = 'block' and block.owner_id = ${other}))`;

/** `profile` is the profiles table, an alias of it, or anything else with `listed` and `userId`. */
export const visibleTo = (viewerId, profile = profiles) =>
  sql`(${profile.listed} and ${unblockedBetween(viewerId, profile.userId)})`;
