import { findMachine, type FormatContext, getMachineCode } from './statementRows';
import { getMeter, METER_NAMES, type MeterName } from '../../domain/meter';
import { calculateLine, type SettlementLine } from '../../domain/settlement';
import { joinCaption } from '../../domain/text';
import type { Reading } from '../../domain/types';

export interface MeterRow {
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
  /** Explains a delta that is not `current` minus `previous`. */
  remark: string | null;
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
    remark: formatRemark(context, reading),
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

function formatRemark(
  { t, formatter }: FormatContext,
  { prevIn, meterReset, rollover }: Reading,
): string | null {
  if (prevIn === null) return t('meter.baseline');
  if (meterReset) {
    return t('receipt.readings.reset', {
      finalValues: [meterReset.finalIn, meterReset.finalOut].map(formatter.formatNumber).join(' / '),
      initialValues: [meterReset.initialIn, meterReset.initialOut].map(formatter.formatNumber).join(' / '),
    });
  }
  return rollover ? t('receipt.readings.rollover') : null;
}
