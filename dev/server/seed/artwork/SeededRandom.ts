import { createHash } from 'node:crypto';
import { getCyclicItem } from '../getCyclicItem';

/** A linear congruential generator: one `seed` always gives the same sequence. */
export class SeededRandom {
  private state: number;

  constructor(seed: string) {
    this.state = createHash('sha256').update(seed).digest().readUInt32BE();
  }

  /** Returns a number in [`min`, `max`). */
  getNumber(min: number, max: number): number {
    this.state = (this.state * 1_664_525 + 1_013_904_223) % 2 ** 32;
    return min + (this.state / 2 ** 32) * (max - min);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    return getCyclicItem(items, Math.floor(this.getNumber(0, items.length)));
  }
}
