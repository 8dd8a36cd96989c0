import { Watched } from '../src/domain/emitter';
import { deviceKey } from './device';

const switches = new Map<string, Pick<Watched<unknown>, 'get' | 'set'>>();

/** A stand-in's setting. It outlives a reload, and `furrow.set(name, value)` reaches it from the console. */
export function createSwitch<T>(name: string, initial: T): Watched<T> {
  const key = `${deviceKey}/${name}`;
  const stored = localStorage.getItem(key);
  const value = new Watched<T>(stored === null ? initial : JSON.parse(stored));
  value.subscribe(next => localStorage.setItem(key, JSON.stringify(next)));
  switches.set(name, value);
  return value;
}

export function findSwitch(
  name: string,
): Pick<Watched<unknown>, 'get' | 'set'> {
  const found = switches.get(name);
  if (!found) {
    throw new Error(`The switches are: ${[...switches.keys()].join(', ')}.`);
  }
  return found;
}
