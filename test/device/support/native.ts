import { Emitter } from '../../../src/domain/emitter';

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
  onSignal: listener => ({ remove: signals.subscribe(listener) }),
};
