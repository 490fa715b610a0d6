import type { Receipt } from './loading';
import { type Markup, markup } from './markup';
import { renderReadings } from './readingsHtml';
import { type FormatContext, formatLine, formatPaid, type StatementTable } from './statementRows';
import { STYLESHEET } from './stylesheet';
import { buildVenueCopy, type VenueCopy } from './venueCopy';
import type { Statement } from '../../domain/statement';
import { SIGNATURE_VIEW_BOX } from '../../domain/visit/signature';

const PHOTOS_PER_ROW = 3;

export interface EmbeddedPhoto {
  caption: string;
  dataUri: string;
}

/** A self-contained A4 document. */
export function renderReceiptHtml(context: FormatContext, receipt: Receipt, photos: EmbeddedPhoto[]): string {
  const { t } = context;
  const copy = buildVenueCopy(context, receipt);

  return markup`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8">
        <title>${copy.title}</title>
        <style>${STYLESHEET}</style>
      </head>
      <body>
        ${renderLetterhead(copy)}
        ${renderSummary(context, receipt.statement)}
        ${renderReadings(t, copy)}
        <div class="columns">${copy.groups.map(renderTable)}</div>
        <div class="columns unbreakable">
          ${renderTable(copy.settlement)}
          <div>
            ${renderTable(copy.payments)}
            ${copy.memoRows.map(({ label, amount }) => markup`<p class="memo">${label}: ${amount}</p>`)}
          </div>
          ${renderSignature(t('receipt.signature.collector'), null)}
          ${renderSignature(t('receipt.signature.manager'), copy.signatureSvgPath)}
        </div>
        ${renderPhotos(markup`<h2>${t('receipt.meterPhotos')} <small>${copy.title}</small></h2>`, photos)}
      </body>
    </html>`.source;
}

function renderLetterhead({
  companyName,
  companyDetails,
  title,
  subtitle,
  voidNotice,
  parties,
}: VenueCopy): Markup {
  return markup`
    <header>
      <div>
        <p class="company">${companyName}</p>
        ${companyDetails.map((line) => markup`<p>${line}</p>`)}
      </div>
      <div class="number"><h1>${title}</h1><p>${subtitle}</p></div>
    </header>
    ${voidNotice && markup`<p class="notice"><strong>${voidNotice.title}</strong><br>${voidNotice.message}</p>`}
    <dl>${parties.map(({ label, name }) => renderDefinition(label, name))}</dl>`;
}

function renderSummary(context: FormatContext, statement: Statement): Markup {
  const { hasProfitSharing, net, due, balance, totals } = statement;
  const rows = [
    ...(hasProfitSharing ? [formatLine(context, net.total)] : []),
    formatLine(context, due.total),
    formatPaid(context, totals.paidCents),
    formatLine(context, balance.total),
  ];
  return markup`<dl class="summary">${rows.map(({ label, amount }) => renderDefinition(label, amount))}</dl>`;
}

function renderDefinition(term: string, value: string): Markup {
  return markup`<div><dt>${term}</dt><dd>${value}</dd></div>`;
}

function renderTable({ title, rows }: StatementTable): Markup {
  const tableRows = rows.map(
    ({ label, detail, amount, isTotal }) => markup`
      <tr class="${isTotal && 'total'}">
        <td>${label}${detail && renderDetail(detail)}</td>
        <td class="number">${amount}</td>
      </tr>`,
  );
  return markup`<section><h2>${title}</h2><table class="statement">${tableRows}</table></section>`;
}

/** Wraps at spaces only, so that a machine code does not break at its hyphen. */
function renderDetail(detail: string): Markup {
  const words = detail.split(' ').map((word) => markup`<span class="word">${word}</span> `);
  return markup`<br><small>${words}</small>`;
}

/** A null `svgPath` leaves space for a signature on paper. */
function renderSignature(label: string, svgPath: string | null): Markup {
  return markup`
    <div class="signature">
      <svg viewBox="${SIGNATURE_VIEW_BOX}">${svgPath && markup`<path d="${svgPath}"/>`}</svg>
      <p>${label}</p>
    </div>`;
}

function renderPhotos(heading: Markup, photos: EmbeddedPhoto[]): Markup[] {
  const figures = photos.map(
    ({ caption, dataUri }) =>
      markup`<figure><img src="${dataUri}" alt=""><figcaption>${caption}</figcaption></figure>`,
  );
  return Array.from(
    { length: Math.ceil(figures.length / PHOTOS_PER_ROW) },
    (_, rowIndex) => markup`
      <div class="unbreakable">
        ${rowIndex === 0 && heading}
        <div class="photos">${figures.slice(rowIndex * PHOTOS_PER_ROW, (rowIndex + 1) * PHOTOS_PER_ROW)}</div>
      </div>`,
  );
}
