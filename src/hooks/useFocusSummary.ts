import { useFocusSummaryQuery } from '../redux/recordsApi';
import type { Loadable } from '../types/loadable';
import type { FocusSummary } from '../types/views';
import { useSetting, useToday } from './useStore';

export const useFocusSummary = (): Loadable<FocusSummary> =>
  useFocusSummaryQuery({
    today: useToday(),
    weekStart: useSetting('weekStart'),
  });
