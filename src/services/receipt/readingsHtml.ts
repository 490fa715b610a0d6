import type { TFunction } from 'i18next';

import { type Markup, markup } from './markup';
import type { ReadingRow } from './readingRows';
import type { VenueCopy } from './venueCopy';

// A reading is two units high, and each remark one more. The first page also holds the letterhead.
const FIRST_PAGE_CAPACITY = 32;
const PAGE_CAPACITY = 42;
const VOID_NOTICE_HEIGHT = 6;

const METER_COLUMNS = ['name', 'previous', 'current', 'delta'] as const;
const COLUMNS = [...METER_COLUMNS, 'unitValue', 'gross', 'net'] as const;

/** One table for each page, because WebKit does not repeat a table's header after a page break. */
export function renderReadings(t: TFunction, { readings, title, voidNotice }: VenueCopy): Markup[] {
  const firstPageCapacity = FIRST_PAGE_CAPACITY - (voidNotice ? VOID_NOTICE_HEIGHT : 0);
  return paginateReadings(readings, firstPageCapacity).map(
    (rows, pageIndex) => markup`
      <section class="${pageIndex > 0 && 'continuation'}">
        <h2>${t('receipt.readings.title')} <small>${pageIndex > 0 && title}</small></h2>
        <table class="readings">
          <thead>
            <tr>
              <th>${t('receipt.readings.machine')}</th>
              ${COLUMNS.map((column) => markup`<th class="number">${t(`receipt.readings.column.${column}`)}</th>`)}
            </tr>
          </thead>
          ${rows.map(renderReading)}
        </table>
      </section>`,
  );
}

function renderReading({ code, description, meters, unitValue, net, remarks }: ReadingRow): Markup {
  const renderCell = (lines: string[]) =>
    markup`<td class="number">${lines.map((line) => markup`<div>${line}</div>`)}</td>`;

  return markup`
    <tbody>
      <tr>
        <td><strong>${code}</strong><br><small>${description}</small></td>
        ${METER_COLUMNS.map((column) => renderCell(meters.map((meter) => meter[column])))}
        ${renderCell([unitValue])}
        ${renderCell(meters.map(({ gross }) => gross))}
        <td class="number"><strong>${net}</strong></td>
      </tr>
      ${remarks.length > 0 && markup`<tr><td colspan="8">${remarks.map((remark) => markup`<div><small>${remark}</small></div>`)}</td></tr>`}
    </tbody>`;
}

function paginateReadings(rows: ReadingRow[], firstPageCapacity: number): ReadingRow[][] {
  const pages: ReadingRow[][] = [];
  let remainingCapacity = 0;
  for (const row of rows) {
    const height = 2 + row.remarks.length;
    if (height > remainingCapacity) {
      remainingCapacity = pages.length === 0 ? firstPageCapacity : PAGE_CAPACITY;
      pages.push([]);
    }
    pages.at(-1)?.push(row);
    remainingCapacity -= height;
  }
  return pages;
}
