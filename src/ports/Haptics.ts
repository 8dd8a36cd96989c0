export type HapticKind = 'tap' | 'selection' | 'success';

export interface Haptics {
  play(kind: HapticKind): void;
}
