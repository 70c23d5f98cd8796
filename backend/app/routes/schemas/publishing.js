import { z } from 'zod';
import { idParams, pageOf, pageQuery } from './common.js';

/** The four routes by which editors list, read, create and edit one kind of thing, drafts included. */
export function publishingRoutes({ url, noun, body, response: shown, list, read, save }) {
  const response = shown.extend({ version: z.int() });
  const one = { url: `${url}/:id`, params: idParams };
  return [
    {
      method: 'GET',
      url,
      summary: `Every ${noun}, drafts included, latest first`,
      query: pageQuery,
      response: pageOf(response),
      handle: (ctx, { query }) => list(ctx, query, { withDrafts: true }),
    },
    {
      method: 'GET',
      ...one,
      summary: `One ${noun}, published or not`,
      handle: (ctx, { params }) => read(ctx, params.id, { withDrafts: true }),
    },
    {
      method: 'POST',
      url,
      summary: `Create one ${noun}`,
      body,
      status: 201,
      handle: (ctx, request) => save(ctx, request.user, request.body),
    },
    {
      method: 'PUT',
      ...one,
      summary: `Edit, publish or withdraw one ${noun}. Given the version that was read, a stale edit gets 409`,
      query: z.object({ version: z.coerce.number().int().min(1).optional() }),
      body,
      handle: (ctx, request) =>
        save(ctx, request.user, request.body, request.params.id, request.query.version),
    },
  ].map((route) => ({ access: 'editor', response, ...route }));
}
