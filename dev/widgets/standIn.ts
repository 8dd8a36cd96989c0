import type { Ports } from '../../src/ports/Ports';

const ignore = async (): Promise<void> => undefined;

export const widgetPorts: Pick<Ports, 'widgets' | 'liveActivity'> = {
  widgets: { publish: ignore },
  liveActivity: { show: ignore, end: ignore },
};
