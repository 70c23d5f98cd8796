import { first } from './sql.js';
import { reports } from './tables/moderation.js';

export const insertReport = ({ db, clock }, values) =>
  first(
    db
      .insert(reports)
      .values({ ...values, at: clock.now() })
      .returning(),
  );
