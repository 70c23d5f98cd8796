import { z } from 'zod';
import { EVENT_STATES, eventSchema, REGISTRATION_STATES } from '#rules/event.js';
import { GENDERS } from '#rules/vocabulary.js';
import {
  listEvents,
  listRegistrants,
  markAttendance,
  readEvent,
  saveEvent,
} from '../services/events/organising.js';
import { cancelRegistration, register } from '../services/events/seats.js';
import { listRegistrations, listUpcomingEvents, readEventFor } from '../services/events/views.js';
import { idParams, pageOf, pageQuery } from './schemas/common.js';
import { publishingRoutes } from './schemas/publishing.js';

const event = z.object({
  id: z.string(),
  title: z.string(),
  description: z.string(),
  theme: z.string(),
  indoor: z.boolean(),
  venue: z.string(),
  startAt: z.date(),
  endAt: z.date(),
  feeTwd: z.int(),
  capacityMale: z.int(),
  capacityFemale: z.int(),
  taken: z.object({ male: z.int(), female: z.int() }),
  seatsLeft: z.int(),
  verifiedOnly: z.boolean(),
  state: z.enum(EVENT_STATES),
});

const registration = z.object({
  id: z.string(),
  eventId: z.string(),
  userId: z.string(),
  gender: z.enum(GENDERS),
  state: z.enum(REGISTRATION_STATES),
  createdAt: z.date(),
});

const eventForMember = event.extend({ registration: registration.nullable() });

export default [
  {
    method: 'GET',
    url: '/events',
    access: 'member',
    summary: 'Upcoming events, soonest first, each with my registration',
    query: pageQuery,
    response: pageOf(eventForMember),
    handle: (ctx, { user, query }) => listUpcomingEvents(ctx, user.id, query),
  },
  {
    method: 'GET',
    url: '/events/:id',
    access: 'member',
    summary: 'One event, with my registration',
    params: idParams,
    response: eventForMember,
    handle: (ctx, { user, params }) => readEventFor(ctx, user.id, params.id),
  },
  {
    method: 'POST',
    url: '/events/:id/registrations',
    access: 'member',
    summary: 'Take a seat; a retry gives the same registration',
    params: idParams,
    response: registration,
    status: 201,
    handle: (ctx, { user, params }) => register(ctx, user.id, params.id),
  },
  {
    method: 'GET',
    url: '/registrations',
    access: 'member',
    summary: 'My upcoming registrations, or the past and cancelled ones',
    query: pageQuery.extend({ box: z.enum(['upcoming', 'past']).default('upcoming') }),
    response: pageOf(registration.extend({ event })),
    handle: (ctx, { user, query }) => listRegistrations(ctx, user.id, query),
  },
  {
    method: 'DELETE',
    url: '/registrations/:id',
    access: 'member',
    summary: 'Cancel my registration, until 24 hours before the start',
    params: idParams,
    response: registration,
    handle: (ctx, { user, params }) => cancelRegistration(ctx, user.id, params.id),
  },
  ...publishingRoutes({
    url: '/staff/events',
    noun: 'event',
    body: eventSchema,
    response: event,
    list: listEvents,
    read: readEvent,
    save: saveEvent,
  }),
  {
    method: 'GET',
    url: '/staff/events/:id/registrations',
    access: 'editor',
    summary: 'Who has a seat, by member number',
    params: idParams,
    query: pageQuery,
    response: pageOf(
      registration.extend({ nickname: z.string(), memberNo: z.string(), verified: z.boolean() }),
    ),
    handle: (ctx, { user, params, query }) => listRegistrants(ctx, user, params.id, query),
  },
  {
    method: 'PUT',
    url: '/staff/registrations/:id/attendance',
    access: 'editor',
    summary: 'Record whether a member came',
    params: idParams,
    body: z.object({ attended: z.boolean() }),
    response: registration,
    handle: (ctx, { user, params, body }) => markAttendance(ctx, user, params.id, body.attended),
  },
];
