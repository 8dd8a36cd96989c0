import { Emitter } from '../../../src/domain/emitter';
import { TestClock } from '../../support/TestClock';

export const failure = (code: string, details = {}) => ({
  code,
  message: code,
  parts: [],
  ...details,
});

/** Replies as Swift sends them. */
export const ok = (value: unknown = true) => JSON.stringify({ value });
export const failed = (code: string, details = {}) =>
  JSON.stringify({ failure: failure(code, details) });

export const signals = new Emitter<string>();

/** Stands in for the NativeFurrowSystem module. */
export const nativeSystem = {
  utcOffsetMin: jest.fn(),
  moveAlert: jest.fn(),
  onSignal: listener => ({ remove: signals.subscribe(listener) }),
};

export function setZone(zone: string) {
  const clock = new TestClock(undefined, zone);
  nativeSystem.utcOffsetMin.mockImplementation(at => clock.utcOffsetMin(at));
}
