import type { HeaderAction } from '../../components/Screen/Screen';

export const useStatisticsActions = (): HeaderAction[] => [];
