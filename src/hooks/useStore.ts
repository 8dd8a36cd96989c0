import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState } from '../redux/store';
import type { Services } from '../services/createServices';
import type { Day } from '../types/fields';
import type { SettingName, Settings } from '../types/settings';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export const useServices = (): Services =>
  useAppDispatch()((_dispatch, _getState, services) => services);

export const useSetting = <Name extends SettingName>(
  name: Name,
): Settings[Name] => useAppSelector(state => state.settings[name]);

export const useToday = (): Day =>
  useAppSelector(state => state.calendar.today);

export const useIsPremium = (): boolean =>
  useAppSelector(state => state.entitlement.premium);
