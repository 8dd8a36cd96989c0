import { createHash } from 'node:crypto';

/** Random choices that a seed repeats exactly. */
export class Dice {
  private bytes: Buffer;
  private used = Infinity;

  constructor(seed: number) {
    this.bytes = Buffer.from(String(seed));
  }

  /** From 0 up to 1, like Math.random. */
  readonly roll = () => {
    if (this.used >= this.bytes.length) {
      this.bytes = createHash('sha512').update(this.bytes).digest();
      this.used = 0;
    }
    this.used += 4;
    return this.bytes.readUInt32BE(this.used - 4) / 2 ** 32;
  };

  below(limit: number) {
    return Math.floor(this.roll() * limit);
  }

  chance(probability: number) {
    return this.roll() < probability;
  }

  pick<T>(items: readonly T[]): T {
    return items[this.below(items.length)];
  }
}
