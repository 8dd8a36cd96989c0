import { Linking } from 'react-native';
import { Emitter } from '../src/domain/emitter';
import { linkTo } from '../src/domain/links';
import type { Links } from '../src/ports/Links';
import { watchAlertTaps } from './alerts';

/** Listens from the start, so that a link that comes while the data opens is not missed. */
export function createLinks(): Links {
  const incoming = new Emitter<string>();
  let latest: string | null = null;
  let isInitialTaken = false;

  const receive = (url: string): void => {
    latest = url;
    incoming.emit(url);
  };
  Linking.addEventListener('url', ({ url }) => receive(url));
  watchAlertTaps(() => receive(linkTo({ to: 'timer' })));

  return {
    open: url => Linking.openURL(url),
    openSystemSettings: () => Linking.openSettings(),
    async initial() {
      // The navigation asks again when it recovers from a crash.
      if (isInitialTaken) {
        return null;
      }
      isInitialTaken = true;
      return latest ?? (await Linking.getInitialURL()) ?? null;
    },
    onIncoming: incoming.subscribe,
  };
}
