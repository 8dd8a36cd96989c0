import { deviceKey } from './device';
import { ports, storage } from './ports';
import { eraseDatabase } from './standIns/database';
import { eraseIcloud } from './sync/standIn';

const REQUESTS = ['reset', 'sample', 'seed'] as const;

/** Starts the app again, as a fresh install or with sample data added. */
export function restartWith(
  request: (typeof REQUESTS)[number],
  value = '',
): void {
  const url = new URL(location.href);
  url.searchParams.set(request, value);
  location.replace(url);
}

/** Does what the address asks before the app opens, and takes it out so that a reload does not repeat it. */
export async function followStartRequest(): Promise<void> {
  const asked = new URLSearchParams(location.search);
  const url = new URL(location.href);
  REQUESTS.forEach(name => url.searchParams.delete(name));
  history.replaceState(null, '', url);

  const sample = asked.get('sample');
  if (asked.has('reset')) {
    // Left in iCloud, everything would sync straight back.
    await Promise.all([eraseDatabase(), storage.clear(), eraseIcloud()]);
    Object.keys(localStorage)
      .filter(key => key.startsWith(`${deviceKey}/`))
      .forEach(key => localStorage.removeItem(key));
    location.reload();
  } else if (sample) {
    const { addSample } = await import('./samples/addSample');
    await addSample(ports, sample, Number(asked.get('seed') ?? 1));
  }
}
