import { deriveInteger, deriveUuid } from '../seed/random';

const FRACTION_STEP_COUNT = 2 ** 32;

/** A sequence of values that depends on the seed alone. */
export class SeededRandom {
  private valueCount = 0;

  constructor(private readonly seed: number) {}

  /** From `min` to `max`, both inclusive. */
  getInteger(min: number, max: number): number {
    return deriveInteger(this.getNextKey(), min, max);
  }

  /** At least 0 and below 1. */
  getFraction(): number {
    return this.getInteger(0, FRACTION_STEP_COUNT - 1) / FRACTION_STEP_COUNT;
  }

  getBoolean(trueProbability: number): boolean {
    return this.getFraction() < trueProbability;
  }

  createUuid(): string {
    return deriveUuid(this.getNextKey());
  }

  /** `items` must not be empty. */
  selectItem<const Item>(items: readonly Item[]): Item {
    if (items.length === 0) throw new Error('items.length=0');
    return items[this.getInteger(0, items.length - 1)]!;
  }

  private getNextKey(): string {
    return `${this.seed}/${this.valueCount++}`;
  }
}
