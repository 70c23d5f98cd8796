import sections from './sections';

/** A section is { title, icon, order, roles, screens, notifications? }; its first screen is its entry. */
export const sectionsFor = (role) =>
  sections.filter(({ roles }) => roles.includes(role)).sort((a, b) => a.order - b.order);
