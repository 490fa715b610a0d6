// The content of the shared receipt. It leaves out the operator's expenses and the collector's notes.
import type { Receipt } from './loading';
import { formatReading, type ReadingRow } from './readingRows';
import {
  type FormatContext,
  formatGroupSummaries,
  formatLine,
  formatSections,
  formatTotal,
  type StatementRow,
  type StatementTable,
} from './statementRows';
import { omitZeroItems, type Statement } from '../../domain/statement';
import { joinCaption } from '../../domain/text';
import type { Visit } from '../../domain/visit/types';

export interface VenueCopy {
  companyName: string;
  companyDetails: string[];
  title: string;
  subtitle: string;
  voidNotice: Notice | null;
  parties: { label: string; name: string }[];
  readings: ReadingRow[];
  groups: StatementTable[];
  settlement: StatementTable;
  payments: StatementTable;
  /** Amounts that change no total. */
  memoRows: StatementRow[];
  signatureSvgPath: string | null;
}

interface Notice {
  title: string;
  message: string;
}

export function buildVenueCopy(context: FormatContext, { visit, submission, statement }: Receipt): VenueCopy {
  const { t, formatter } = context;
  const { company, venue, collectorName } = visit.snapshot;
  const { due, balance, memoLines } = statement;

  return {
    companyName: company.name,
    companyDetails: [company.address, company.taxId && t('receipt.taxId', { taxId: company.taxId })].filter(
      Boolean,
    ),
    title: t('receipt.number', { number: submission.receiptNumber }),
    subtitle: joinCaption(
      visit.kind === 'service' && t('serviceStop.name'),
      formatter.formatDate(submission.closedAt, 'dateTime'),
      t('receipt.revision', { revision: submission.revision }),
    ),
    voidNotice: formatVoidNotice(context, visit),
    parties: [
      { label: t('receipt.venue'), name: joinCaption(venue.name, venue.town) },
      { label: t('venues.detail.manager'), name: venue.managerName },
      { label: t('receipt.collector'), name: collectorName },
    ].filter(({ name }) => name !== ''),
    readings: submission.readings.map((reading) => formatReading(context, reading)),
    groups: formatGroupSummaries(context, statement.groups),
    settlement: {
      title: t('receipt.settlement'),
      rows: [...formatProfitSharing(context, statement), ...formatSections(context, [omitZeroItems(due)])],
    },
    payments: {
      title: t('statement.payments'),
      rows: [formatLine(context, due.total), ...formatSections(context, [balance])],
    },
    memoRows: memoLines.filter(({ type }) => type !== 'expenses').map((line) => formatLine(context, line)),
    signatureSvgPath: submission.signatureSvgPath ?? null,
  };
}

export function formatVoidNotice({ t }: FormatContext, { state, rejection }: Visit): Notice | null {
  if (state !== 'voided') return null;
  const consequence = t(
    rejection?.keepCashEntries ? 'receipt.voided.cashKept' : 'receipt.voided.nothingKept',
  );
  return {
    title: t('receipt.voided.title'),
    message: [rejection?.reason, consequence].filter(Boolean).join('\n'),
  };
}

function formatProfitSharing(context: FormatContext, statement: Statement): StatementRow[] {
  if (!statement.hasProfitSharing) return [];
  return [
    ...statement.grossLines.map((line) => formatLine(context, line)),
    formatTotal(context, statement.net),
    ...formatSections(context, [statement.tax, statement.share]),
  ];
}
