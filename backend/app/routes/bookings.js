import { z } from 'zod';
import { BOOKING_VIEWS, bookingSchema, staffNoteSchema, walkInSchema } from '#rules/booking.js';
import { plainDate } from '#rules/fields.js';
import { CENTRE_IDS } from '#rules/vocabulary.js';
import { pageBookingsOf } from '../models/bookings.js';
import { bookVisit, cancelOwnVisit } from '../services/centres/bookings.js';
import { bookWalkIn, DESK_MOVES, listDeskBookings, moveBooking } from '../services/centres/desk.js';
import { deskBooking, ownBooking } from './schemas/centres.js';
import { idParams, pageOf, pageQuery } from './schemas/common.js';
import { recordRow } from './schemas/records.js';

export default [
  {
    method: 'POST',
    url: '/bookings',
    access: 'member',
    summary: 'Book a verification visit; repeating the call gives the same booking',
    body: bookingSchema,
    response: ownBooking,
    status: 201,
    handle: (ctx, { user, body }) => bookVisit(ctx, user.id, body),
  },
  {
    method: 'GET',
    url: '/bookings',
    access: 'member',
    summary: 'My bookings, the latest made first',
    query: pageQuery,
    response: pageOf(ownBooking),
    handle: (ctx, { user, query }) => pageBookingsOf(ctx, user.id, query),
  },
  {
    method: 'DELETE',
    url: '/bookings/:id',
    access: 'member',
    summary: 'Cancel my booking',
    params: idParams,
    response: ownBooking,
    handle: (ctx, { user, params }) => cancelOwnVisit(ctx, user.id, params.id),
  },
  {
    method: 'GET',
    url: '/staff/bookings',
    access: 'staff',
    summary: "A day's bookings, those to confirm, or those left open on earlier days",
    query: pageQuery.extend({
      view: z.enum(BOOKING_VIEWS).default('day'),
      centreId: z.enum(CENTRE_IDS).optional(),
      date: plainDate.optional(),
    }),
    response: pageOf(deskBooking.extend({ member: recordRow })),
    handle: (ctx, { user, query }) => listDeskBookings(ctx, user, query),
  },
  ...DESK_MOVES.map((move) => ({
    method: 'POST',
    url: `/staff/bookings/:id/${move}`,
    access: 'staff',
    summary: `Mark a booking (${move}) and tell the member`,
    params: idParams,
    body: staffNoteSchema.nullish(),
    response: deskBooking,
    handle: (ctx, { user, params, body }) => moveBooking(ctx, user, params.id, { move, ...body }),
  })),
  {
    method: 'POST',
    url: '/staff/members/:id/walk-in',
    access: 'staff',
    summary: 'Book a visit now for a member at the desk, in place of any other',
    params: idParams,
    body: walkInSchema,
    response: deskBooking,
    status: 201,
    handle: (ctx, { user, params, body }) => bookWalkIn(ctx, user, params.id, body.centreId),
  },
];
