import type { NativeFailure, Reply } from './messages';

export class NativeError extends Error {
  readonly failure: NativeFailure;

  constructor(failure: NativeFailure) {
    super(failure.message);
    this.failure = failure;
  }
}

/** The value that a native call replied with. Throws its failure as a NativeError. */
export async function replyTo<Value = void>(
  call: Promise<string>,
): Promise<Value> {
  const { value, failure }: Reply<Value> = JSON.parse(await call);
  if (failure) {
    throw new NativeError(failure);
  }
  return value as Value;
}
