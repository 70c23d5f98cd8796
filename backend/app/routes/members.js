import { z } from 'zod';
import { withOrderedRanges } from '#rules/criteria.js';
import { flag } from '#rules/fields.js';
import { searchFields } from '#rules/members.js';
import { nearbySchema } from '#rules/position.js';
import {
  listNewThisWeek,
  listRanking,
  searchMembers,
  viewProfile,
} from '../services/browsing/directory.js';
import { listNearby } from '../services/browsing/nearby.js';
import { idParams, pageOf, pageQuery } from './schemas/common.js';
import { publicMember } from './schemas/members.js';

export default [
  {
    method: 'GET',
    url: '/members',
    access: 'member',
    summary: 'Search members, newest first',
    query: withOrderedRanges(
      searchFields.extend({ verified: flag }).partial().extend(pageQuery.shape),
    ),
    response: pageOf(publicMember),
    handle: (ctx, { user, query }) => searchMembers(ctx, user.id, query),
  },
  {
    method: 'GET',
    url: '/members/new',
    access: 'member',
    summary: 'Members verified in the last 7 days, latest first',
    query: pageQuery,
    response: pageOf(publicMember),
    handle: (ctx, { user, query }) => listNewThisWeek(ctx, user.id, query),
  },
  {
    method: 'GET',
    url: '/members/ranking',
    access: 'member',
    summary: 'The 50 most popular members of a gender',
    query: searchFields.pick({ gender: true }),
    response: pageOf(publicMember),
    handle: (ctx, { user, query }) => listRanking(ctx, user.id, query.gender),
  },
  {
    method: 'GET',
    url: '/members/:id',
    access: 'member',
    summary: 'A profile; records the view',
    params: idParams,
    response: publicMember.extend({
      distanceKm: z.int().optional(),
      following: z.boolean(),
      followsMe: z.boolean(),
      favourite: z.boolean(),
    }),
    handle: (ctx, { user, params }) => viewProfile(ctx, user.id, params.id),
  },
  {
    method: 'POST',
    url: '/nearby',
    access: 'member',
    summary: 'Members around a position, nearest first; stores it if showNearby is on',
    query: pageQuery,
    body: nearbySchema,
    response: pageOf(publicMember.extend({ distanceKm: z.int() })),
    handle: (ctx, { user, body, query }) => listNearby(ctx, user.id, body, query),
  },
];
