import { exportTickets, forgetTickets } from '../services/tickets.js';

export default {
  deleting: (ctx, { userId }) => forgetTickets(ctx, userId),
  exporting: (ctx, { userId }) => exportTickets(ctx, userId),
};
