import sections from './sections';

/**
 * A section is { title, icon, order, roles, inHouse?, screens, notifications? }; its first screen is its
 * entry. One that is `inHouse` is closed to a vendor's agent.
 */
export const sectionsFor = ({ role, vendorName }) =>
  sections
    .filter(({ roles, inHouse }) => roles.includes(role) && !(inHouse && vendorName))
    .sort((a, b) => a.order - b.order);
