import { randomUUID } from 'node:crypto';
import { earlier, HOUR, later, MINUTE } from '#rules/time.js';
import { insertConversation } from '../../app/models/chat/conversations.js';
import { peopleChattedWith } from '../../app/models/chat/lists.js';
import { storeMessages } from '../../app/models/chat/messages.js';
import { findVisibleMembers } from '../../app/models/members.js';
import {
  saveConversationSettings,
  startConversation,
} from '../../app/services/chat/conversations.js';
import { react, unsend } from '../../app/services/chat/edits.js';
import { markRead } from '../../app/services/chat/marks.js';
import { draftOf } from '../../app/services/chat/sending.js';
import { storePhoto } from '../../app/services/photos.js';
import { favourite, makeFriends } from '../../app/services/relations.js';
import { at } from '../cast.js';
import { drawHills } from '../chat/hills.js';
import {
  FOR_MAN,
  FOR_UNVERIFIED,
  FOR_WOMAN,
  GREETINGS,
  SCAM_REQUEST,
  TOGETHER,
} from '../chat/scripts.js';

const gapBefore = ([, , extras]) => (extras?.pause ?? 0) * HOUR + 2 * MINUTE;
const spanOf = ({ lines }) => lines.reduce((sum, line) => sum + gapBefore(line), 0);
const startOf = (ctx, script) =>
  earlier(ctx.clock.now(), (script.hoursAgo ?? 48) * HOUR + spanOf(script));

async function say(ctx, id, [sender, recipient], text, { photo, replyTo, reaction, unsent } = {}) {
  const photoUrl = photo && (await storePhoto(ctx, sender.id, await drawHills())).url;
  const frame = { conversationId: id, clientId: randomUUID(), text, photoUrl, replyToSeq: replyTo };
  const [{ seq, verdict }] = await storeMessages(ctx, [draftOf(sender.id, frame)]);
  if (verdict) throw new Error(`A sample message was refused: ${verdict}`);
  if (reaction) await react(ctx, recipient.id, { id, seq }, reaction);
  if (unsent) await unsend(ctx, sender.id, { id, seq });
  return seq;
}

async function play(ctx, me, them, script) {
  const { lines, unread = 0, muted = false, archived = false } = script;
  let time = startOf(ctx, script);
  if (script.friends) await makeFriends(at(ctx, time), me.id, them.id);
  if (script.favourite) await favourite(at(ctx, time), me.id, them.id);
  if (lines.length === 0) return;

  const { id } = await (script.friends
    ? startConversation(at(ctx, time), me, them.id)
    : insertConversation(at(ctx, time), me.id, them.id));
  let seq;
  for (const line of lines) {
    const [who, ...content] = line;
    time = later(time, gapBefore(line));
    seq = await say(at(ctx, time), id, who === 'me' ? [me, them] : [them, me], ...content);
  }
  if (unread < lines.length) {
    await markRead(ctx, me.id, { conversationId: id, seq: seq - unread });
    await markRead(ctx, them.id, { conversationId: id, seq });
  }
  if (muted || archived) await saveConversationSettings(ctx, me.id, id, { muted, archived });
}

/** Members of the other gender with whom no other scene has given `me` a history. */
async function strangersTo(ctx, me, others) {
  const known = await peopleChattedWith(ctx, me.id, new Date(0));
  const candidates = others.filter(
    ({ id, gender }) => gender !== me.gender && !known.some(({ memberId }) => memberId === id),
  );
  const ids = candidates.map(({ id }) => id);
  const visible = new Set((await findVisibleMembers(ctx, me.id, ids)).map(({ id }) => id));
  return candidates.filter(({ id }) => visible.has(id));
}

export default async function chat(ctx, { woman, man, unverified, others }, random) {
  const greetings = GREETINGS.map((text) => ({
    hoursAgo: 1 + random.fraction() * 120,
    unread: 1,
    lines: [['them', text]],
  }));
  await play(ctx, woman, man, TOGETHER);

  for (const [me, scripts] of [
    [woman, [SCAM_REQUEST, ...FOR_WOMAN, ...greetings]],
    [man, FOR_MAN],
    [unverified, FOR_UNVERIFIED],
  ]) {
    const pool = random.some(await strangersTo(ctx, me, others), others.length);
    for (const script of scripts) {
      const suits = ({ joinedAt, verified }) =>
        joinedAt < startOf(ctx, script) && !(script.scam && verified);
      await play(ctx, me, pool.splice(pool.findIndex(suits), 1)[0], script);
    }
  }
}
