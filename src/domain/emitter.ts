import type { Subscribe } from '../types/subscription';

export class Emitter<T = void> {
  private readonly listeners = new Set<(value: T) => void>();

  readonly subscribe: Subscribe<T> = listener => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  emit(value: T): void {
    [...this.listeners].forEach(listener => listener(value));
  }
}

/** A value that tells its subscribers when it is replaced. */
export class Watched<T> {
  private readonly changes = new Emitter<T>();
  private value: T;

  readonly subscribe: Subscribe<T> = this.changes.subscribe;
  readonly get = (): T => this.value;

  constructor(initial: T) {
    this.value = initial;
  }

  set(value: T): void {
    this.value = value;
    this.changes.emit(value);
  }
}
