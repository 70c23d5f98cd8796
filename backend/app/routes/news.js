import { z } from 'zod';
import { newsSchema } from '#rules/news.js';
import { carouselNews, listNews, readNews, saveNews } from '../services/news.js';
import { idParams, pageOf, pageQuery } from './schemas/common.js';
import { publishingRoutes } from './schemas/publishing.js';

const newsItem = z.object({
  id: z.string(),
  title: z.string(),
  body: z.string(),
  pictureUrl: z.string().nullable(),
  published: z.boolean(),
  publishedAt: z.date().nullable(),
});

export default [
  {
    method: 'GET',
    url: '/news',
    access: 'member',
    summary: 'Announcements, newest first',
    query: pageQuery,
    response: pageOf(newsItem),
    handle: (ctx, { query }) => listNews(ctx, query),
  },
  {
    method: 'GET',
    url: '/news/carousel',
    access: 'member',
    summary: 'The newest five announcements that have a picture',
    response: z.object({ items: z.array(newsItem) }),
    handle: carouselNews,
  },
  {
    method: 'GET',
    url: '/news/:id',
    access: 'member',
    summary: 'One announcement',
    params: idParams,
    response: newsItem,
    handle: (ctx, { params }) => readNews(ctx, params.id),
  },
  ...publishingRoutes({
    url: '/staff/news',
    noun: 'announcement',
    body: newsSchema,
    response: newsItem,
    list: listNews,
    read: readNews,
    save: saveNews,
  }),
];
