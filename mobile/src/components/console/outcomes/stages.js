import { colors } from '../../../theme';

/** The funnel from its mouth, with each stage's bar. */
export const STAGES = [
  { name: 'proposed', bar: { backgroundColor: colors.primary, opacity: 0.25 } },
  { name: 'accepted', bar: { backgroundColor: colors.primary, opacity: 0.55 } },
  { name: 'held', bar: { backgroundColor: colors.primary } },
  { name: 'mutual', bar: { backgroundColor: colors.accent } },
];

export const NO_FIGURE = '–';

export const percent = (part, whole) =>
  whole ? `${Math.round((100 * part) / whole)}%` : NO_FIGURE;
