export type Scheme = 'light' | 'dark';

const light = {
  page: '#F9FAFB',
  card: '#FFFFFF',
  header: '#2563EB',
  headerInset: '#1D4ED8',
  headerRule: '#FFFFFF40',
  button: '#2563EB',
  onFill: '#FFFFFF',
  accent: '#2563EB',
  tint: '#DBEAFE',
  onTint: '#1D4ED8',
  text: '#111827',
  muted: '#6B7280',
  border: '#D1D5DB',
  track: '#E5E7EB',
  error: '#DC2626',
  danger: '#DC2626',
  success: '#15803D',
  warning: '#B45309',
  toast: '#111827',
  toastAction: '#93C5FD',
  shadow: '#0F172A14',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  ...light,
  page: '#0F172A',
  card: '#1E293B',
  header: '#1E40AF',
  headerInset: '#1E3A8A',
  accent: '#60A5FA',
  tint: '#1E3A8A',
  onTint: '#93C5FD',
  text: '#F9FAFB',
  muted: '#9CA3AF',
  border: '#4B5563',
  track: '#334155',
  error: '#F97373',
  success: '#4ADE80',
  warning: '#FBBF24',
  toast: '#334155',
  shadow: '#00000033',
};

export const COLORS: Record<Scheme, Colors> = { light, dark };
