import { extendStroke, serializeFigures, startStroke } from './signature';
import { buildMachine } from '../../../dev/testing/builders';
import { createOfflinePhone, storeMasterRows } from '../../../dev/testing/phone';
import { createOpenVisit, getVisitDetail, saveTestReading } from '../../../dev/testing/visits';
import { closeVisit } from '../../services/visit/closing';

const CLOSING = { discountCents: 0, payments: [], newResidualDebtCents: 40000, signatureSvgPath: 'M1 1L9 9' };

async function createSignedVisit() {
  const { runtime } = await createOfflinePhone();
  const visitId = createOpenVisit(runtime);
  const signedFigures = serializeFigures(getVisitDetail(runtime, visitId).visit, CLOSING);
  return { runtime, visitId, request: { ...CLOSING, signedFigures, expectedAmountDueCents: 40000 } };
}

test('a point outside the view box is clamped to its edge', () => {
  expect(extendStroke('M1 1', { x: -20, y: 340.6 })).toBe('M1 1L0 300');
});

test('a repeated point adds nothing', () => {
  expect(extendStroke('M1 1L5 5', { x: 5.2, y: 4.9 })).toBe('M1 1L5 5');
});

test.each([startStroke, extendStroke])('%p stops at 50,000 characters, after a whole segment', (addPoint) => {
  const points = Array.from({ length: 7000 }, (_, index) => ({ x: 599 + (index % 2), y: 300 }));

  const svgPath = points.reduce(addPoint, '');

  expect(svgPath.length).toBeGreaterThan(49_900);
  expect(svgPath.length).toBeLessThanOrEqual(50_000);
  expect(svgPath).toMatch(/L\d{3} 300$/);
});

test("a reading's note leaves the signature valid", async () => {
  const { runtime, visitId, request } = await createSignedVisit();
  saveTestReading(runtime, visitId, { note: 'Display is dim' });

  closeVisit(runtime, visitId, request);

  expect(getVisitDetail(runtime, visitId).visit.submission.signatureSvgPath).toBe('M1 1L9 9');
});

test('closing refuses a signature of other figures with the same amount due', async () => {
  const { runtime, visitId, request } = await createSignedVisit();

  storeMasterRows(runtime, { machines: [buildMachine({ lastIn: 1100, lastOut: 500 })] });

  expect(() => closeVisit(runtime, visitId, request)).toThrow('signedFigures differs');
});
