import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../src/ports/Haptics';

const FEEDBACK = {
  tap: 'impactLight',
  selection: 'selection',
  success: 'notificationSuccess',
} as const;

export const haptics: Haptics = { play: kind => trigger(FEEDBACK[kind]) };
