import { markup } from './markup';

/** A4 in points. Android takes the margin from the stylesheet, and iOS from the printing adapter. */
export const A4_PAGE = { width: 595, height: 842, margin: 42 };

// Black on white with no filled areas, so that it prints and photocopies well.
export const STYLESHEET = markup`
  @page {
    size: A4;
    margin: ${String(A4_PAGE.margin)}pt;
    @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; color: #555; }
  }
  * { box-sizing: border-box; margin: 0; padding: 0; }
  body {
    font: 9pt/12pt -apple-system, Roboto, Helvetica, Arial, sans-serif;
    font-variant-numeric: tabular-nums;
    color: #111;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  h1, .company { font-size: 15pt; line-height: 20pt; font-weight: 700; }
  h2 { margin: 16pt 0 4pt; font-size: 10.5pt; line-height: 14pt; break-after: avoid; }
  h2 small { float: right; font-weight: 400; }
  small { font-size: 8pt; color: #555; }
  dt, th { font-size: 7pt; font-weight: 700; letter-spacing: 0.3pt; text-transform: uppercase; color: #555; }
  header, dl, .columns { display: flex; justify-content: space-between; column-gap: 24pt; }
  header { padding-bottom: 10pt; border-bottom: 1.5pt solid #111; }
  dl { margin-top: 12pt; }
  dd { font-size: 10.5pt; line-height: 14pt; }
  .summary, .notice { margin-top: 12pt; padding: 8pt 12pt; border: 0.75pt solid #999; border-radius: 4pt; }
  .summary dd { font-size: 12pt; font-weight: 700; white-space: nowrap; }
  .notice { border: 1.5pt solid; color: #b9251c; white-space: pre-line; }
  .notice strong { font-size: 12pt; line-height: 16pt; text-transform: uppercase; }
  table { width: 100%; border-collapse: collapse; }
  th, td { text-align: left; vertical-align: top; }
  th { padding-bottom: 2pt; white-space: nowrap; }
  .number { padding-left: 8pt; text-align: right; white-space: nowrap; }
  .readings thead { border-bottom: 0.75pt solid #111; }
  .readings tbody { border-bottom: 0.5pt solid #ccc; break-inside: avoid; }
  .readings tr:first-child td { padding-top: 3pt; }
  .readings tr:last-child td { padding-bottom: 3pt; }
  .continuation { break-before: page; }
  .summary, .columns { flex-wrap: wrap; }
  .columns > * { width: calc(50% - 13pt); break-inside: avoid; }
  .statement { border-top: 0.75pt solid #111; }
  .statement td { padding-top: 2pt; padding-bottom: 2pt; }
  .total { border-top: 0.5pt solid #ccc; font-weight: 700; }
  .word { display: inline-block; }
  .memo { margin-top: 10pt; color: #555; }
  .signature svg { display: block; width: 112pt; height: 56pt; margin-top: 4pt; overflow: visible; }
  .signature path { fill: none; stroke: #111; stroke-width: 5; stroke-linecap: round; stroke-linejoin: round; }
  .signature p { padding-top: 3pt; border-top: 0.75pt solid #111; }
  .unbreakable { break-inside: avoid; }
  .photos { display: flex; gap: 2%; margin-top: 6pt; }
  figure { width: 32%; }
  img { display: block; max-width: 100%; max-height: 215pt; }
  figcaption { margin-top: 2pt; font-weight: 700; }
`;
