import { createHash } from 'node:crypto';

// Each value depends on its key alone, so editing one demo venue leaves the others unchanged.

/** An integer from `min` to `max`, both inclusive. */
export function deriveInteger(key: string, min: number, max: number): number {
  return min + (parseInt(hashKey(key).slice(0, 12), 16) % (max - min + 1));
}

export function deriveUuid(key: string): string {
  return hashKey(key).replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

function hashKey(key: string): string {
  return createHash('sha256').update(key).digest('hex');
}
