import { listCentres } from '../models/centres.js';
import { centre } from './schemas/centres.js';
import { pageOf } from './schemas/common.js';

export default [
  {
    method: 'GET',
    url: '/centres',
    access: 'activeAccount',
    summary: 'The five centres, north to south',
    response: pageOf(centre),
    handle: async (ctx) => ({ items: await listCentres(ctx), nextCursor: null }),
  },
];
