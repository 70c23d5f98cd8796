import { EMPLOYEE_ROLES, ROLES } from '#rules/vocabulary.js';
import { forbidden } from '../errors.js';

/** Who may use a route or frame. Each names one of these, or `anyone` to need no sign-in. */
export const ACCESS = {
  account: { roles: ROLES, whileSuspended: true, beforeWizard: true },
  activeAccount: { roles: ROLES, beforeWizard: true },
  customer: { roles: ['member'], whileSuspended: true, beforeWizard: true },
  newcomer: { roles: ['member'], beforeWizard: true },
  member: { roles: ['member'] },
  employee: { roles: EMPLOYEE_ROLES },
  staff: { roles: ['staff'] },
  agent: { roles: ['staff', 'agent'] },
  support: { roles: ['staff', 'agent'], inHouse: true },
  editor: { roles: ['staff', 'editor'] },
};

export function checkAccess(user, access) {
  const { roles, whileSuspended, beforeWizard, inHouse } = ACCESS[access];
  if (!roles.includes(user.role) || (inHouse && user.vendorName)) throw forbidden();
  if (user.status !== 'active' && !whileSuspended) {
    throw forbidden('suspended', 'This account is suspended, and can only reach customer service.');
  }
  if (user.role === 'member' && !user.finished && !beforeWizard) {
    throw forbidden('profileUnfinished', 'Finish the profile and criteria first.');
  }
}
