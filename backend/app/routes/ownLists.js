import { z } from 'zod';
import { listOwn } from '../services/browsing/ownLists.js';
import { pageOf, pageQuery } from './schemas/common.js';
import { publicMember } from './schemas/members.js';

const memberEntry = z.object({ member: publicMember, at: z.date(), following: z.boolean() });
const blockEntry = z.object({ id: z.string(), nickname: z.string(), at: z.date() });

const ownList = (list, summary, entry = memberEntry) => ({
  method: 'GET',
  url: `/me/${list}`,
  access: 'member',
  summary,
  query: pageQuery,
  response: pageOf(entry),
  handle: (ctx, { user, query }) => listOwn(ctx, user.id, list, query),
});

export default [
  ownList('visitors', 'Who viewed my profile, once each'),
  ownList('followers', 'Who follows me'),
  ownList('following', 'Whom I follow'),
  ownList('favourites', 'My favourites'),
  ownList('blocks', 'My blacklist', blockEntry),
];
