export const LIGHT_COLORS = {
  header: '#111827',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#B4BCC8',
  background: '#F9FAFB',
  card: '#FFFFFF',
  /** A neutral fill inside a card: chips, tiles and skeletons. */
  subtle: '#F3F4F6',
  border: '#E5E7EB',
  fieldBorder: '#D1D5DB',
  switchTrack: '#8B93A1',
  backdrop: 'rgba(17, 24, 39, 0.55)',
  text: '#111827',
  textSecondary: '#374151',
  textMuted: '#646B78',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  tonal: '#EFF6FF',
  onTonal: '#1D4ED8',
  success: '#065F46',
  successTint: '#ECFDF5',
  warning: '#92400E',
  warningTint: '#FFFBEB',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
};

export type ColorTokens = typeof LIGHT_COLORS;
export type ColorName = keyof ColorTokens;

export const DARK_COLORS: ColorTokens = {
  header: '#0F172A',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#B4BCC8',
  background: '#111827',
  card: '#1F2937',
  subtle: '#2B3646',
  border: '#374151',
  fieldBorder: '#4B5563',
  switchTrack: '#6B7280',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  text: '#F9FAFB',
  textSecondary: '#E5E7EB',
  textMuted: '#A3AAB6',
  primary: '#2563EB',
  onPrimary: '#FFFFFF',
  tonal: '#172554',
  onTonal: '#93C5FD',
  success: '#6EE7B7',
  successTint: '#064E3B',
  warning: '#FCD34D',
  warningTint: '#451A03',
  danger: '#FCA5A5',
  dangerTint: '#450A0A',
};

/** Route pins, in both schemes. White text on each has a contrast of at least 4.5:1. */
export const WAYPOINT_COLORS = {
  origin: '#047857',
  stop: '#2563EB',
  detour: '#B45309',
  destination: '#DC2626',
};

/** Segments of the cost breakdown bar, in both schemes. */
export const BREAKDOWN_COLORS = {
  fuel: '#2563EB',
  other: '#7C3AED',
  tolls: '#F59E0B',
  insurance: '#0891B2',
  refrigeration: '#DB2777',
  deadhead: '#64748B',
  profit: '#10B981',
};
