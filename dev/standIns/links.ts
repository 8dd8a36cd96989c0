import { Emitter } from '../../src/domain/emitter';
import type { Links } from '../../src/ports/Links';
import { alerts } from './notifier';

export const incomingLinks = new Emitter<string>();

export const links: Links = {
  async open(url) {
    window.open(url, '_blank', 'noopener,noreferrer');
  },
  // As if the user had gone there and allowed alerts.
  openSystemSettings: async () => alerts.set('granted'),
  initial: async () => new URLSearchParams(location.search).get('link'),
  onIncoming: incomingLinks.subscribe,
};
