// Everyone a member has chatted with or met lately, hidden or not, as their latest sighting.
import { desc, eq } from 'drizzle-orm';
import { CONTACT_MEMORY } from '#rules/chat.js';
import { earlier } from '#rules/time.js';
import { peopleMet } from '../introductions/introductions.js';
import { fetchPage } from '../paging.js';
import { first } from '../sql.js';
import { peopleChattedWith } from './lists.js';

function contactsOf(ctx, userId) {
  const since = earlier(ctx.clock.now(), CONTACT_MEMORY);
  const seen = peopleChattedWith(ctx, userId, since).unionAll(peopleMet(ctx, userId)).as('seen');
  return ctx.db
    .selectDistinctOn([seen.memberId])
    .from(seen)
    .orderBy(seen.memberId, desc(seen.at))
    .as('contact');
}

export function pageContacts(ctx, userId, page) {
  const contact = contactsOf(ctx, userId);
  const placeOf = ({ at, memberId }) => [at, memberId];
  return fetchPage(ctx.db.select().from(contact), { by: placeOf(contact), keyOf: placeOf }, page);
}

export function findContact(ctx, userId, memberId) {
  const contact = contactsOf(ctx, userId);
  return first(ctx.db.select().from(contact).where(eq(contact.memberId, memberId)));
}
