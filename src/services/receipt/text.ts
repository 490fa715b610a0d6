import type { Receipt } from './loading';
import type { ReadingRow } from './readingRows';
import type { FormatContext, StatementRow } from './statementRows';
import { buildVenueCopy } from './venueCopy';

/** Uses no columns, because messaging apps set text in a proportional font. */
export function renderReceiptText(context: FormatContext, receipt: Receipt): string {
  const copy = buildVenueCopy(context, receipt);
  const paragraphs = [
    [copy.companyName, ...copy.companyDetails],
    [copy.title, copy.subtitle, ...copy.parties.map(({ label, name }) => `${label}: ${name}`)],
    [copy.voidNotice?.title.toUpperCase(), copy.voidNotice?.message],
    ...copy.readings.map((row) => listReadingLines(context, row)),
    ...[...copy.groups, copy.settlement, copy.payments].map(({ title, rows }) => [
      title.toUpperCase(),
      ...rows.map(renderRow),
    ]),
    copy.memoRows.map(renderRow),
    [copy.signatureSvgPath && context.t('signature.signedByManager')],
  ];
  return paragraphs
    .map((lines) => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
}

function listReadingLines({ t }: FormatContext, row: ReadingRow): string[] {
  return [
    `${row.code} (${row.description})`,
    ...row.meters.map(({ name, previous, current, gross }) => `${name}: ${previous} → ${current} (${gross})`),
    ...row.remarks,
    `${t('meter.net')}: ${row.net}`,
  ];
}

function renderRow({ label, detail, amount }: StatementRow): string {
  return detail ? `${label}: ${amount} (${detail})` : `${label}: ${amount}`;
}
