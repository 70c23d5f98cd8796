import { MINUTE, taiwanDate } from '#rules/time.js';

const SAME_BURST = 3 * MINUTE;

// A queued message is drawn as the message that it will become, and keeps its row when it does.
const asMessage = (entry, senderId, sentAt) => ({
  clientId: entry.clientId,
  senderId,
  sentAt,
  kind: entry.photo ? 'photo' : 'text',
  text: entry.text,
  photoUrl: entry.localUri,
  photoSize: entry.photo,
  replyTo: entry.replyTo,
  reactions: [],
});

const continues = (earlier, later) =>
  Boolean(earlier && later) &&
  earlier.senderId === later.senderId &&
  ![earlier.kind, later.kind].includes('unsent') &&
  Date.parse(later.sentAt) - Date.parse(earlier.sentAt) < SAME_BURST;

/** The list's rows: the window of history, then what is queued, each with what goes around it. */
export function rowsOf({ view, queued, accountId, now }) {
  const { messages: stored, conversation, firstUnread, hasNewer } = view;
  const waiting = hasNewer ? [] : queued;
  const messages = [
    ...stored,
    ...waiting.map((entry) => asMessage(entry, accountId, now.toISOString())),
  ];
  const days = messages.map(({ sentAt }) => taiwanDate(sentAt));
  const peerReadSeq = conversation?.peerReadSeq;

  return messages.map((message, index) => {
    const { seq } = message;
    const [previous, next] = [messages[index - 1], messages[index + 1]];
    const isMine = message.senderId === accountId;
    // The top row is drawn bare until what precedes it has loaded, so that it seldom changes height.
    const startsDay = previous ? days[index] !== days[index - 1] : !view.hasOlder;
    const endsBurst = !continues(message, next) || !next.seq || days[index] !== days[index + 1];
    return {
      key: message.clientId ?? message.id,
      message,
      entry: waiting[index - stored.length],
      isMine,
      day: startsDay ? days[index] : null,
      // Above a chat's very first message, the divider would divide nothing.
      startsUnread: seq === firstUnread && seq > 1,
      startsBurst:
        startsDay || seq === firstUnread || Boolean(previous && !continues(previous, message)),
      showsTime: endsBurst || (isMine && seq === peerReadSeq),
      isRead: seq <= peerReadSeq,
      isBlurred: Boolean(message.blurred) && conversation.request === 'incoming',
    };
  });
}
