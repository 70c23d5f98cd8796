import { readFrame, sendFrame, typingFrame } from '#rules/chat.js';
import { markRead, showTyping } from '../services/chat/marks.js';
import { deliverMessage, sendMessage } from '../services/chat/sending.js';

export default [
  {
    type: 'message.send',
    access: 'member',
    schema: sendFrame,
    handle: sendMessage,
    relay: deliverMessage,
    refuse: ({ clientId }, { status, code, fields, details }) => ({
      type: 'message.ack',
      clientId: typeof clientId === 'string' ? clientId : null,
      state: 'failed',
      retry: status === 429 || status >= 500,
      ...{ code, fields, details },
    }),
  },
  {
    type: 'message.read',
    access: 'member',
    schema: readFrame,
    handle: (ctx, { user }, frame) => markRead(ctx, user.id, frame),
  },
  {
    type: 'typing',
    access: 'member',
    schema: typingFrame,
    handle: (ctx, { user }, frame) => showTyping(ctx, user.id, frame),
  },
];
