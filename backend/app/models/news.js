import { and, desc, eq, isNotNull } from 'drizzle-orm';
import { fetchPage } from './paging.js';
import { first } from './sql.js';
import { news } from './tables/news.js';

const select = ({ db }) => db.select().from(news);
const isPublished = isNotNull(news.publishedAt);

export const findNews = (ctx, id) => first(select(ctx).where(eq(news.id, id)));

export const lockNews = (ctx, id) => first(select(ctx).where(eq(news.id, id)).for('update'));

export const newestWithPictures = (ctx, limit) =>
  select(ctx)
    .where(and(isPublished, isNotNull(news.picture)))
    .orderBy(desc(news.publishedAt), desc(news.id))
    .limit(limit);

export function pageNews(ctx, { withDrafts, present }, page) {
  const order = withDrafts ? 'createdAt' : 'publishedAt';
  return fetchPage(
    select(ctx),
    {
      where: withDrafts ? undefined : isPublished,
      by: [news[order], news.id],
      keyOf: (row) => [row[order], row.id],
      present,
    },
    page,
  );
}

export const upsertNews = ({ db, clock }, id, values) =>
  first(
    db
      .insert(news)
      .values({ ...values, id, createdAt: clock.now() })
      .onConflictDoUpdate({ target: news.id, set: values })
      .returning(),
  );
