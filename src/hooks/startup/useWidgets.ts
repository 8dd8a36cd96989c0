import { useEffect, useMemo } from 'react';
import { WidgetPublisher } from '../../services/widgets/WidgetPublisher';
import { useOnBackground, useOnForeground } from '../useAppState';
import { useServices } from '../useStore';

export function useWidgets(): void {
  const services = useServices();
  const publisher = useMemo(() => new WidgetPublisher(services), [services]);

  useEffect(() => publisher.watch(), [publisher]);
  useOnForeground(publisher.enterForeground);
  useOnBackground(publisher.enterBackground);
}
