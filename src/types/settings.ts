import * as z from 'zod';
import { keepingUnknown } from './records';

export const SETTING_RANGES = {
  focusMin: { min: 5, max: 90 },
  shortBreakMin: { min: 1, max: 30 },
  longBreakMin: { min: 5, max: 60 },
  sessionsBeforeLong: { min: 2, max: 8 },
  weeklyGoalMin: { min: 0, max: 6000 },
} as const;
export type NumberSettingName = keyof typeof SETTING_RANGES;

function inRange(name: NumberSettingName): z.ZodInt {
  const { min, max } = SETTING_RANGES[name];
  const message = `Enter a whole number from ${min} to ${max}.`;
  return z.int(message).min(min, message).max(max, message);
}

const DASHBOARD_CARD_TYPES = [
  'todayTodos',
  'activeProjects',
  'focusToday',
  'weeklyGoal',
  'quickNote',
] as const;

const dashboardCardSchema = z.object({
  type: z.enum(DASHBOARD_CARD_TYPES),
  visible: z.boolean(),
});
export type DashboardCard = z.infer<typeof dashboardCardSchema>;

const holdsEachCardOnce = (cards: DashboardCard[]): boolean =>
  DASHBOARD_CARD_TYPES.every(
    type => cards.filter(card => card.type === type).length === 1,
  );

export const settingsSchema = z.object({
  focusMin: inRange('focusMin'),
  shortBreakMin: inRange('shortBreakMin'),
  longBreakMin: inRange('longBreakMin'),
  sessionsBeforeLong: inRange('sessionsBeforeLong'),
  weeklyGoalMin: inRange('weeklyGoalMin'),
  theme: z.enum(['system', 'light', 'dark']),
  weekStart: z.enum(['mon', 'sun']),
  dashboardCards: z
    .array(keepingUnknown(dashboardCardSchema))
    .refine(holdsEachCardOnce),
});
export type Settings = z.infer<typeof settingsSchema>;
export type SettingName = keyof Settings;

export const SETTING_NAMES: SettingName[] = settingsSchema.keyof().options;

export const DEFAULT_SETTINGS: Settings = {
  focusMin: 25,
  shortBreakMin: 5,
  longBreakMin: 15,
  sessionsBeforeLong: 4,
  weeklyGoalMin: 600,
  theme: 'system',
  weekStart: 'mon',
  dashboardCards: DASHBOARD_CARD_TYPES.map(type => ({ type, visible: true })),
};
