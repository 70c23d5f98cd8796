import { REMINDER } from '#rules/suggestions.js';
import { DAY, earlier, taiwanDate, taiwanTime } from '#rules/time.js';
import { forgetEarlierOfKind } from '../../models/notifications.js';
import { findWhoHasNotLooked } from '../../models/suggestions/lists.js';
import { notifyEach } from '../notifications.js';

// Small, because chat waits while a batch's statements are built.
const BATCH = 40;
const kind = 'suggestionsReady';

export async function remindOfSuggestions(ctx) {
  const now = ctx.clock.now();
  // A job runs late after an outage, and this one must not wake anyone.
  if (taiwanTime(now) < REMINDER.at || taiwanTime(now) >= REMINDER.notAfter) return;
  const day = taiwanDate(now);
  const onceKey = `suggestions:${day}`;
  const who = { day, activeSince: earlier(now, REMINDER.activeDays * DAY), limit: BATCH };
  let ids = await findWhoHasNotLooked(ctx, who);
  while (ids.length > 0) {
    await forgetEarlierOfKind(ctx, ids, { kind, onceKey });
    await notifyEach(
      ctx,
      ids.map((userId) => ({ userId, kind, onceKey })),
    );
    ids = await findWhoHasNotLooked(ctx, { ...who, afterId: ids.at(-1) });
  }
}
