import { useCallback, useEffect, useState } from 'react';
import type { Ports } from '../../ports/Ports';
import { readDashboard } from '../../redux/dashboard';
import { createStore, type AppStore } from '../../redux/store';
import { createServices } from '../../services/createServices';

export type Launch =
  | { status: 'opening' }
  | { status: 'open'; store: AppStore }
  | { status: 'failed'; error: unknown };

async function openStore(ports: Ports): Promise<AppStore> {
  const store = createStore(await createServices(ports));
  await store.dispatch(readDashboard);
  return store;
}

/** Opens the local data, and gives a way to try again if that fails. */
export function useLaunch(ports: Ports): [Launch, retry: () => void] {
  const [launch, setLaunch] = useState<Launch>({ status: 'opening' });
  const isOpening = launch.status === 'opening';

  useEffect(() => {
    if (isOpening) {
      openStore(ports).then(
        store => setLaunch({ status: 'open', store }),
        error => setLaunch({ status: 'failed', error }),
      );
    }
  }, [isOpening, ports]);

  return [launch, useCallback(() => setLaunch({ status: 'opening' }), [])];
}
