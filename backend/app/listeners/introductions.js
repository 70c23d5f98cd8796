import {
  endAllOf,
  endBetween,
  exportMine,
  forgetMember,
  recheckMeetings,
} from '../services/introductions/upkeep.js';

export default {
  blocked: (ctx, { blockerId, blockedId }) => endBetween(ctx, blockerId, blockedId),
  suspended: (ctx, { userId }) => endAllOf(ctx, userId, 'suspended'),
  badgeRevoked: (ctx, { userId }) => endAllOf(ctx, userId, 'badgeRevoked'),
  deleting: (ctx, { userId }) => forgetMember(ctx, userId),
  exporting: (ctx, { userId }) => exportMine(ctx, userId),
  centreChanged: (ctx, { centreId }) => recheckMeetings(ctx, centreId),
};
