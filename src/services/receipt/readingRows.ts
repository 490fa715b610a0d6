import { findMachine, type FormatContext, getMachineCode } from './statementRows';
import { getMeter, METER_NAMES, type MeterName } from '../../domain/meter';
import { calculateLine, type SettlementLine } from '../../domain/settlement';
import { joinCaption } from '../../domain/text';
import type { Reading } from '../../domain/types';

interface MeterRow {
  name: string;
  previous: string;
  current: string;
  delta: string;
  gross: string;
}

/** A reading in the user's language. */
export interface ReadingRow {
  reading: Reading;
  code: string;
  description: string;
  meters: MeterRow[];
  unitValue: string;
  net: string;
  /** Lines that explain a delta that is not `current` minus `previous`. */
  remarks: string[];
}

export function formatReading(context: FormatContext, reading: Reading): ReadingRow {
  const { t, formatter } = context;
  const machine = findMachine(context, reading.machineId);
  const line = calculateLine(reading);
  return {
    reading,
    code: getMachineCode(context, reading.machineId),
    description: joinCaption(t(`machine.kind.${reading.machineKind}`), machine?.serial),
    meters: METER_NAMES.map((meterName) => formatMeter(context, line, meterName)),
    unitValue: formatter.formatMoney(Math.round(reading.meterMultiplier * 100)),
    net: formatter.formatMoney(line.netCents),
    remarks: listRemarks(context, reading),
  };
}

function formatMeter({ t, formatter }: FormatContext, line: SettlementLine, meterName: MeterName): MeterRow {
  const { previous, current } = getMeter(line.reading, meterName);
  return {
    name: t(`meter.${meterName}`),
    previous: previous === null ? '–' : formatter.formatNumber(previous),
    current: formatter.formatNumber(current),
    delta: formatter.formatNumber(line[`${meterName}Delta`]),
    gross: formatter.formatMoney(meterName === 'in' ? line.grossInCents : line.grossOutCents),
  };
}

function listRemarks(context: FormatContext, reading: Reading): string[] {
  const { t, formatter } = context;
  const { prevIn, meterReset, rollover } = reading;
  if (prevIn === null) return [t('meter.baseline')];
  if (!meterReset) return rollover ? [t('receipt.readings.rollover')] : [];
  return [
    t('receipt.readings.reset', {
      finalValues: [meterReset.finalIn, meterReset.finalOut].map(formatter.formatNumber).join(' / '),
      initialValues: [meterReset.initialIn, meterReset.initialOut].map(formatter.formatNumber).join(' / '),
    }),
    ...listResetSums(context, calculateLine(reading)),
  ];
}

/** For each meter, the units of the old one plus those of the new one. */
function listResetSums({ t, formatter: { formatNumber } }: FormatContext, line: SettlementLine): string[] {
  const formatDifference = (end: number, start: number) => `(${formatNumber(end)} − ${formatNumber(start)})`;
  return METER_NAMES.flatMap((meterName) => {
    const { previous, current, reset } = getMeter(line.reading, meterName);
    if (previous === null || reset === null) return [];
    const terms = [formatDifference(reset.final, previous), formatDifference(current, reset.initial)];
    return `${t(`meter.${meterName}`)}: ${terms.join(' + ')} = ${formatNumber(line[`${meterName}Delta`])}`;
  });
}
