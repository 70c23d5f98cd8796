import { z } from 'zod';
import { centreSchema } from '#rules/centre.js';
import { plainDate } from '#rules/fields.js';
import { listCentres } from '../models/centres.js';
import { listSlots } from '../services/centres/bookings.js';
import { editCentre } from '../services/centres/desk.js';
import { centre, centreParams } from './schemas/centres.js';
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
  {
    method: 'GET',
    url: '/centres/:id/slots',
    access: 'activeAccount',
    summary: "A day's slots that can still be booked; with no date, the first open day's",
    params: centreParams,
    query: z.object({ date: plainDate.optional() }),
    response: z.object({
      closed: z.boolean(),
      items: z.array(z.object({ slotStart: z.date(), placesLeft: z.int() })),
    }),
    handle: (ctx, { params, query }) => listSlots(ctx, params.id, query.date),
  },
  {
    method: 'PUT',
    url: '/staff/centres/:id',
    access: 'staff',
    summary: 'Edit a centre; hours that leave booked visits out need cancelVisits',
    params: centreParams,
    body: centreSchema.extend({ cancelVisits: z.boolean().default(false) }),
    response: centre,
    handle: (ctx, { user, params, body }) => editCentre(ctx, user, params.id, body),
  },
];
