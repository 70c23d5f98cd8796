import { matchRequestSchema } from '#rules/matchRequest.js';
import {
  askAbout,
  editMyRequest,
  listMyRequests,
  openRequest,
  stopAskingAbout,
  withdrawRequest,
} from '../services/introductions/requests.js';
import { idParams, pageOf, pageQuery } from './schemas/common.js';
import { ownRequest } from './schemas/introductions.js';

export default [
  {
    method: 'GET',
    url: '/match-requests',
    summary: 'My requests for introductions, newest first; only the first can be live',
    query: pageQuery,
    response: pageOf(ownRequest),
    handle: (ctx, { user, query }) => listMyRequests(ctx, user.id, query),
  },
  {
    method: 'POST',
    url: '/match-requests',
    summary: 'Ask for introductions; verified members only, one live request each',
    body: matchRequestSchema,
    response: ownRequest,
    status: 201,
    handle: (ctx, { user, body }) => openRequest(ctx, user.id, body),
  },
  {
    method: 'PUT',
    url: '/match-requests/:id',
    summary: 'Change my request’s centre, notes and availability',
    params: idParams,
    body: matchRequestSchema,
    response: ownRequest,
    handle: (ctx, { user, params, body }) => editMyRequest(ctx, user.id, params.id, body),
  },
  {
    method: 'DELETE',
    url: '/match-requests/:id',
    summary: 'Withdraw my request, which cancels its coming introductions',
    params: idParams,
    response: ownRequest,
    handle: (ctx, { user, params }) => withdrawRequest(ctx, user.id, params.id),
  },
  {
    method: 'PUT',
    url: '/match-requests/asked/:id',
    summary: 'Ask my matchmaker about a verified member, opening a request if I have none',
    params: idParams,
    response: ownRequest,
    handle: (ctx, { user, params }) => askAbout(ctx, user.id, params.id),
  },
  {
    method: 'DELETE',
    url: '/match-requests/asked/:id',
    summary: 'Stop asking my matchmaker about a member',
    params: idParams,
    handle: (ctx, { user, params }) => stopAskingAbout(ctx, user.id, params.id),
  },
].map((route) => ({ ...route, access: 'member' }));
