import type { TFunction } from 'i18next';

import type { StatementGroup, StatementLine, StatementSection } from '../../domain/statement';
import { joinCaption } from '../../domain/text';
import type { Machine } from '../../domain/types';
import type { Formatter } from '../../i18n/formatter';

/** A statement line in the user's language. */
export interface StatementRow {
  label: string;
  detail?: string;
  amount: string;
  isTotal?: boolean;
}

export interface StatementTable {
  title: string;
  rows: StatementRow[];
}

export interface FormatContext {
  t: TFunction;
  formatter: Formatter;
  /** The machines of the visit's snapshot. */
  machines: Machine[];
}

export function formatLine(context: FormatContext, line: StatementLine): StatementRow {
  return { ...describeLine(context, line), amount: context.formatter.formatMoney(line.cents) };
}

/** An item that adds to an earlier total has a plus sign. */
export function formatItems(context: FormatContext, { items }: StatementSection): StatementRow[] {
  return items.map((line) =>
    line.type === 'machineNet'
      ? formatLine(context, line)
      : { ...describeLine(context, line), amount: context.formatter.formatSignedMoney(line.cents) },
  );
}

export function formatTotal(context: FormatContext, { total }: StatementSection): StatementRow {
  return { ...formatLine(context, total), isTotal: true };
}

export function formatSections(context: FormatContext, sections: StatementSection[]): StatementRow[] {
  return sections.flatMap((section) => [...formatItems(context, section), formatTotal(context, section)]);
}

export function formatPaid(
  { t, formatter }: Omit<FormatContext, 'machines'>,
  paidCents: number,
): StatementRow {
  return {
    label: t(paidCents < 0 ? 'statement.paidToVenue' : 'statement.collected'),
    amount: formatter.formatMoney(Math.abs(paidCents)),
  };
}

/** The rows from the group's net to its operator share. */
export function formatGroup(context: FormatContext, group: StatementGroup): StatementTable {
  return {
    title: formatGroupTitle(context, group),
    rows: [formatTotal(context, group.net), ...formatSections(context, [group.tax, group.share])],
  };
}

/** Each names its machines on one row, for a receipt, whose readings already show each net. */
export function formatGroupSummaries(context: FormatContext, groups: StatementGroup[]): StatementTable[] {
  return groups.filter(({ isBalanced }) => !isBalanced).map((group) => formatGroupSummary(context, group));
}

function formatGroupSummary(context: FormatContext, group: StatementGroup): StatementTable {
  const machineCodes = formatItems(context, group.net).map(({ label }) => label);
  return {
    title: formatGroupTitle(context, group),
    rows: [
      { ...formatLine(context, group.net.total), detail: machineCodes.join(', ') },
      ...formatSections(context, [group.tax, group.share]),
    ],
  };
}

export function findMachine({ machines }: FormatContext, machineId: string): Machine | undefined {
  return machines.find(({ id }) => id === machineId);
}

export function getMachineCode(context: FormatContext, machineId: string): string {
  return findMachine(context, machineId)?.code ?? machineId;
}

function formatGroupTitle({ t, formatter }: FormatContext, group: StatementGroup): string {
  return t('statement.groupTitle', {
    tax: formatter.formatPercent(group.taxRatePct),
    share: formatter.formatPercent(group.managerSharePct),
  });
}

function describeLine(context: FormatContext, line: StatementLine): Pick<StatementRow, 'label' | 'detail'> {
  const { t, formatter } = context;
  const appendPercent = (label: string, percent: number | null) =>
    percent === null ? label : `${label} ${formatter.formatPercent(percent)}`;

  switch (line.type) {
    case 'machineNet':
      return { label: getMachineCode(context, line.machineId) };
    case 'tax':
      return {
        label: appendPercent(t('statement.line.tax'), line.percent),
        detail: line.playedCents
          ? t('statement.taxOnPlayed', { amount: formatter.formatMoney(line.playedCents) })
          : undefined,
      };
    case 'venueShare':
      return { label: appendPercent(t('statement.line.venueShare'), line.percent) };
    case 'refills':
      return {
        label: t('statement.line.refills'),
        detail: line.cents ? t('statement.fundedByVenue') : undefined,
      };
    case 'previousDebt':
    case 'amountDue':
    case 'residualDebt':
      return { label: t(`statement.${line.cents < 0 ? 'creditLine' : 'line'}.${line.type}`) };
    case 'payment': {
      const { method, direction, reference } = line.payment;
      return {
        label: t(`statement.method.${method}`),
        detail: joinCaption(direction === 'toVenue' && t('statement.direction.toVenue'), reference),
      };
    }
    case 'debtAdjustment':
      return { label: t('statement.line.debtAdjustment'), detail: line.reason };
    default:
      return { label: t(`statement.line.${line.type}`) };
  }
}
