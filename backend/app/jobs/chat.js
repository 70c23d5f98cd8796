import { CONTACT_MEMORY } from '#rules/chat.js';
import { DAY, earlier, HOUR } from '#rules/time.js';
import { forgetDeletedNicknames } from '../models/chat/conversations.js';

export default [
  {
    name: 'forgetDeletedNicknames',
    every: DAY,
    offset: 4 * HOUR,
    run: (ctx) => forgetDeletedNicknames(ctx, earlier(ctx.clock.now(), CONTACT_MEMORY)),
  },
];
