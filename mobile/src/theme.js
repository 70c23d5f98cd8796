export const colors = {
  primary: '#6c5ce7',
  primaryStrong: '#5849c2',
  tint: '#ebe7fb',
  accent: '#e84393',
  page: '#fafafa',
  card: '#ffffff',
  fill: '#f4f4f7',
  border: '#e0e0e0',
  strong: '#1a1a2e',
  body: '#4a4a68',
  muted: '#6b7280',
  inverse: '#ffffff',
  danger: '#c53030',
  dangerTint: '#fdeeee',
  waiting: '#92600a',
  waitingTint: '#fdf4e1',
  success: '#276749',
  successTint: '#e6f4ec',
  scrim: 'rgba(26, 26, 46, 0.55)',
  veil: 'rgba(26, 26, 46, 0.35)',
  viewer: '#000000',
};

/** Text on its tint, for tags and notices. Every pair passes WCAG AA. */
export const tones = {
  primary: { text: colors.primaryStrong, tint: colors.tint },
  neutral: { text: colors.body, tint: colors.fill },
  danger: { text: colors.danger, tint: colors.dangerTint },
  waiting: { text: colors.waiting, tint: colors.waitingTint },
  success: { text: colors.success, tint: colors.successTint },
};

export const radii = { control: 10, card: 16, pill: 20, dialog: 24 };
export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const type = {
  title: { fontSize: 28, lineHeight: 36, fontWeight: '700' },
  heading: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  subheading: { fontSize: 18, lineHeight: 26, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24 },
  small: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
};

export const monoFont = 'IBMPlexMono';
export const shadow = { boxShadow: '0 2px 10px rgba(26, 26, 46, 0.07)' };

export const touchSize = 44;
export const phoneWidth = 480;
export const wideFrom = 900;
