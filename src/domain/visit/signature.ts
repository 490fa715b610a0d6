import { MAX_SIGNATURE_PATH_LENGTH } from '../limits';
import { buildVisitFigures, type ClosingInput, type VisitFigures } from './closing';
import type { Visit } from './types';

/** The contract's coordinate system for `signatureSvgPath`. */
export const SIGNATURE_SIZE = { width: 600, height: 300 };
export const SIGNATURE_VIEW_BOX = `0 0 ${SIGNATURE_SIZE.width} ${SIGNATURE_SIZE.height}`;

const MAX_SEGMENT_LENGTH = 'M600 300L600 300'.length;

/** The keys of a settlement's records that hold no figure. */
const UNSIGNED_KEYS = ['id', 'note', 'photoId'];

export interface Point {
  x: number;
  y: number;
}

/** The stroke starts as a line of zero length, so that a tap draws a dot. */
export function startStroke(svgPath: string, point: Point): string {
  const coordinates = formatPoint(point);
  return isPathFull(svgPath) ? svgPath : `${svgPath}M${coordinates}L${coordinates}`;
}

export function extendStroke(svgPath: string, point: Point): string {
  if (svgPath === '') return startStroke(svgPath, point);
  const segment = `L${formatPoint(point)}`;
  return isPathFull(svgPath) || svgPath.endsWith(segment) ? svgPath : svgPath + segment;
}

export function isPathFull(svgPath: string): boolean {
  return svgPath.length + MAX_SEGMENT_LENGTH > MAX_SIGNATURE_PATH_LENGTH;
}

/** A signature is valid while this value equals the one at the time of signing. */
export function serializeFigures(visit: Visit, closing: ClosingInput): string {
  return serializeSettlement({ figures: buildVisitFigures(visit), closing });
}

/** As serializeFigures, for a caller that has already built the visit's `figures`. */
export function serializeSettlement({
  figures,
  closing,
}: {
  figures: VisitFigures;
  closing: ClosingInput;
}): string {
  const signedValues = {
    discountCents: closing.discountCents,
    payments: closing.payments
      .filter(({ amountCents }) => amountCents !== 0)
      .map((payment) => ({ ...payment, reference: payment.reference?.trim() })),
    newResidualDebtCents: closing.newResidualDebtCents,
    debtAdjustmentReason: closing.debtAdjustmentReason?.trim(),
    ...figures,
  };
  return JSON.stringify(signedValues, (key, value: unknown) =>
    UNSIGNED_KEYS.includes(key) || value === null ? undefined : value,
  );
}

function formatPoint({ x, y }: Point): string {
  return `${clampCoordinate(x, SIGNATURE_SIZE.width)} ${clampCoordinate(y, SIGNATURE_SIZE.height)}`;
}

function clampCoordinate(value: number, maximum: number): number {
  return Math.min(Math.max(Math.round(value), 0), maximum);
}
