import { inspect, isDeepStrictEqual } from 'node:util';

/** A value of the system under test that is not the expected one. */
export class DifferenceError extends Error {
  constructor(subject: string, expected: unknown, actual: unknown) {
    super(`${subject}\n  expected: ${formatValue(expected)}\n  actual:   ${formatValue(actual)}`);
  }
}

/** Throws a DifferenceError that names the first unequal field, at any depth. */
export function assertEqual(subject: string, expected: unknown, actual: unknown): void {
  if (isDeepStrictEqual(expected, actual)) return;
  if (!isObject(expected) || !isObject(actual)) throw new DifferenceError(subject, expected, actual);
  for (const key of Object.keys({ ...expected, ...actual })) {
    assertEqual(`${subject} > ${key}`, expected[key], actual[key]);
  }
}

function indexById<Row extends { id: string }>(rows: Row[]): Record<string, Row> {
  return Object.fromEntries(rows.map((row) => [row.id, row]));
}

/** Compares rows by `id`, in any order. A repeated row is a difference. */
export function assertEqualRows(subject: string, expected: { id: string }[], actual: { id: string }[]): void {
  assertEqual(subject, indexById(expected), indexById(actual));
  assertEqual(`${subject} > row count`, expected.length, actual.length);
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function formatValue(value: unknown): string {
  return inspect(value, { depth: 4, breakLength: Infinity, compact: true, maxArrayLength: 5 });
}
