import { z } from 'zod';
import { id } from '#rules/fields.js';
import { readUpload } from '../http/upload.js';
import { describeOwnPhoto, PHOTO_SIZES, readPhoto, receivePhoto } from '../services/photos.js';

const upload = z.object({ id: z.string(), url: z.string(), width: z.int(), height: z.int() });

export default [
  {
    method: 'POST',
    url: '/photos',
    access: 'account',
    summary: 'Upload a JPEG or PNG as the multipart field `file`',
    response: upload,
    status: 201,
    handle: (ctx, request) => receivePhoto(ctx, request.user.id, () => readUpload(request)),
  },
  {
    method: 'GET',
    url: '/me/photos/:id',
    access: 'account',
    summary: 'A fresh address for one of my uploads',
    params: z.object({ id }),
    response: upload,
    handle: (ctx, { user, params }) => describeOwnPhoto(ctx, user.id, params.id),
  },
  {
    method: 'GET',
    url: '/photos/:id/:size.jpg',
    access: 'anyone',
    summary: 'A photo, to whoever holds its signed address',
    params: z.object({ id, size: z.enum(PHOTO_SIZES) }),
    query: z.object({ expires: z.string().default(''), signature: z.string().default('') }),
    produces: 'image/jpeg',
    async handle(ctx, { params, query }, reply) {
      const bytes = await readPhoto(ctx, params, query);
      reply.header('cache-control', 'private, max-age=86400, immutable');
      return bytes;
    },
  },
];
