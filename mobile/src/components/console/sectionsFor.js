import sections from './sections';

/**
 * A section is { title, icon, order, roles, inHouse?, useWaiting?, screens, notifications? }; its first
 * screen is its entry. One that is `inHouse` is closed to a vendor's agent. `useWaiting` gives the count
 * beside its name.
 */
export const sectionsFor = ({ role, vendorName }) =>
  sections
    .filter(({ roles, inHouse }) => roles.includes(role) && !(inHouse && vendorName))
    .sort((a, b) => a.order - b.order);

const groupOf = ({ order }) => Math.floor(order / 10);

/** The menu's groups: sections whose `order` lies in the same ten. */
export function groupsFor(user) {
  const open = sectionsFor(user);
  return [...new Set(open.map(groupOf))].map((group) =>
    open.filter((section) => groupOf(section) === group),
  );
}
