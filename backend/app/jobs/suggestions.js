import { ROTATION } from '#rules/suggestions.js';
import { DAY, HOUR, shiftDate, taiwanDate } from '#rules/time.js';
import { forgetListsBefore } from '../models/suggestions/lists.js';
import { forgetLapsedPasses } from '../models/suggestions/passes.js';
import { remindOfSuggestions } from '../services/suggestions/reminders.js';

async function forgetSuggestions(ctx) {
  await forgetListsBefore(ctx, shiftDate(taiwanDate(ctx.clock.now()), -ROTATION.days));
  await forgetLapsedPasses(ctx);
}

export default [
  { name: 'remindOfSuggestions', every: DAY, offset: 12 * HOUR, run: remindOfSuggestions },
  { name: 'forgetSuggestions', every: DAY, offset: 4 * HOUR, run: forgetSuggestions },
];
