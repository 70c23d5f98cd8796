import { passwordCheckSchema } from '#rules/account.js';
import { criteriaSchema } from '#rules/criteria.js';
import { profileSchema, settingsSchema } from '#rules/profile.js';
import { deleteAccount } from '../services/deletion.js';
import { describeSelf, saveCriteria, saveProfile, saveSettings } from '../services/profiles.js';
import { self } from './schemas/members.js';

export default [
  {
    method: 'GET',
    url: '/me',
    access: 'account',
    summary: 'My account, profile and criteria',
    response: self,
    handle: (ctx, { user }) => describeSelf(ctx, user.id),
  },
  {
    method: 'PUT',
    url: '/me/profile',
    access: 'newcomer',
    summary: 'Save my profile',
    body: profileSchema,
    response: self,
    handle: (ctx, { user, body }) => saveProfile(ctx, user.id, body),
  },
  {
    method: 'PUT',
    url: '/me/criteria',
    access: 'newcomer',
    summary: 'Save my criteria; with a profile, this finishes the wizard',
    body: criteriaSchema,
    response: self,
    handle: (ctx, { user, body }) => saveCriteria(ctx, user.id, body),
  },
  {
    method: 'PATCH',
    url: '/me/settings',
    access: 'newcomer',
    summary: 'Change some of my settings',
    body: settingsSchema.partial(),
    response: self,
    handle: (ctx, { user, body }) => saveSettings(ctx, user.id, body),
  },
  {
    method: 'DELETE',
    url: '/me',
    access: 'customer',
    summary: 'Delete my account',
    body: passwordCheckSchema,
    handle: (ctx, { user, body }) => deleteAccount(ctx, user.id, body.password),
  },
];
