import type { Phase } from '../types/records';

export const PHASE_NAMES: Record<Phase, string> = {
  focus: 'Focus',
  shortBreak: 'Short break',
  longBreak: 'Long break',
};

export const PHASE_END_MESSAGES: Record<Phase, string> = {
  focus: 'Focus finished. Time for a break.',
  shortBreak: 'Break over. Ready to focus?',
  longBreak: 'Break over. Ready for a new round?',
};

export const SHORTEST_SESSION_SEC = 60;

export const EXTENSION_MIN = 5;
/** How long a break stays on offer before focus takes its place. */
export const BREAK_OFFER_MIN = 6 * 60;
