export type Unsubscribe = () => void;

export type Subscribe<T = void> = (listener: (value: T) => void) => Unsubscribe;
