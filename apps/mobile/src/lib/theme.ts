export const colors = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  track: '#F1F5F9',
  onboarding: '#EBF4FF',
  border: '#E2E8F0',
  inputBorder: '#64748B',
  text: '#111827',
  muted: '#4B5563',
  inverse: '#FFFFFF',
  primary: '#4F46E5',
  primaryTint: '#F0F4FF',
  primarySoft: '#C7D2FE',
  violet: '#7C3AED',
  success: '#047857',
  danger: '#B91C1C',
  warning: '#B45309',
  flame: '#EA580C',
  video: '#000000',
  scrim: 'rgba(0, 0, 0, 0.5)',
  overlay: 'rgba(17, 24, 39, 0.8)',
  clear: 'transparent',
} as const;

/** Pastel families for tiles, pills and banners. `strong` and `text` both pass AA contrast on `fill`. */
export const tones = {
  blue: { fill: '#EFF6FF', border: '#DBEAFE', strong: '#2563EB', text: '#1E40AF' },
  green: { fill: '#F0FDF4', border: '#BBF7D0', strong: '#047857', text: '#065F46' },
  purple: { fill: '#FAF5FF', border: '#E9D5FF', strong: '#7C3AED', text: '#6B21A8' },
  amber: { fill: '#FFFBEB', border: '#FDE68A', strong: '#B45309', text: '#92400E' },
  red: { fill: '#FEF2F2', border: '#FECACA', strong: '#B91C1C', text: '#991B1B' },
  indigo: { fill: colors.primaryTint, border: colors.primarySoft, strong: colors.primary, text: '#3730A3' },
  grey: { fill: colors.track, border: colors.border, strong: colors.muted, text: '#374151' },
} as const;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, row: 12, md: 16, lg: 24, xl: 32 } as const;

export const radius = { xs: 4, sm: 8, md: 12, lg: 20, pill: 999 } as const;

export const typography = {
  display: { fontSize: 30, lineHeight: 38, fontWeight: '700' },
  heading: { fontSize: 24, lineHeight: 32, fontWeight: '700' },
  title: { fontSize: 18, lineHeight: 26, fontWeight: '600' },
  reading: { fontSize: 18, lineHeight: 28, fontWeight: '400' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  caption: { fontSize: 12, lineHeight: 17, fontWeight: '500' },
} as const;

export const shadows = {
  card: '0 1px 3px rgba(0, 0, 0, 0.06)',
  raised: '0 10px 15px rgba(0, 0, 0, 0.1)',
} as const;

/** The least width and height of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const TAB_BAR_HEIGHT = 58;

/** On a tablet or a desktop browser the app keeps to one column of this width. */
export const MAX_APP_WIDTH = 560;
