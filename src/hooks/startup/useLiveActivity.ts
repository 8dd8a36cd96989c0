import { useEffect, useMemo } from 'react';
import { LockScreenTimer } from '../../services/widgets/LockScreenTimer';
import { useOnForeground } from '../useAppState';
import { useServices } from '../useStore';

export function useLiveActivity(): void {
  const services = useServices();
  const lockScreen = useMemo(() => new LockScreenTimer(services), [services]);

  useEffect(() => lockScreen.watch(), [lockScreen]);
  useOnForeground(lockScreen.renew);
}
