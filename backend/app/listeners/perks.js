import { exportQuestions, forgetQuestions } from '../services/perks.js';

export default {
  deleting: (ctx, { userId }) => forgetQuestions(ctx, userId),
  exporting: (ctx, { userId }) => exportQuestions(ctx, userId),
};
