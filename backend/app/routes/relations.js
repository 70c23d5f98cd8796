import { block, favourite, follow, unblock, unfavourite, unfollow } from '../services/relations.js';
import { idParams } from './schemas/common.js';

const relation = (method, url, summary, change) => ({
  method,
  url,
  access: 'member',
  summary,
  params: idParams,
  handle: (ctx, { user, params }) => change(ctx, user.id, params.id),
});

export default [
  relation('PUT', '/follows/:id', 'Follow a member', follow),
  relation('DELETE', '/follows/:id', 'Stop following a member', unfollow),
  relation('PUT', '/favourites/:id', 'Add a member to my favourites', favourite),
  relation('DELETE', '/favourites/:id', 'Remove a member from my favourites', unfavourite),
  relation('PUT', '/blocks/:id', 'Block a member', block),
  relation('DELETE', '/blocks/:id', 'Unblock a member', unblock),
];
