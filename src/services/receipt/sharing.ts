import { format } from 'date-fns/format';

import { type EmbeddedPhoto, renderReceiptHtml } from './html';
import type { Receipt } from './loading';
import { type FormatContext, getMachineCode } from './statementRows';
import { A4_PAGE } from './stylesheet';
import { renderReceiptText } from './text';
import { normalizeSearchText } from '../../domain/text';
import type { Runtime } from '../runtime';

const MAX_FILE_VENUE_LENGTH = 40;

export function shareReceiptText(
  { adapters }: Runtime,
  context: FormatContext,
  receipt: Receipt,
): Promise<void> {
  return adapters.sharing.shareText(renderReceiptText(context, receipt), formatTitle(context, receipt));
}

/** Opens no share sheet if `signal` is aborted while the PDF is rendered. */
export async function shareReceiptPdf(
  runtime: Runtime,
  context: FormatContext,
  receipt: Receipt,
  signal?: AbortSignal,
): Promise<void> {
  const { printing, sharing } = runtime.adapters;
  const html = renderReceiptHtml(context, receipt, await embedMeterPhotos(runtime, context, receipt));
  const fileUri = await printing.printToPdf({
    html,
    fileName: formatFileName(context, receipt),
    page: A4_PAGE,
  });
  if (!signal?.aborted) await sharing.sharePdf(fileUri, formatTitle(context, receipt));
}

function formatTitle({ t }: FormatContext, { submission }: Receipt): string {
  return t('receipt.number', { number: submission.receiptNumber });
}

/** For example, `receipt-07-000318_r1_2027-01-12_bar-centrale.pdf`. */
function formatFileName(context: FormatContext, receipt: Receipt): string {
  const { visit, submission } = receipt;
  const parts = [
    formatTitle(context, receipt),
    `r${submission.revision}`,
    format(submission.closedAt, 'yyyy-MM-dd'),
    visit.snapshot.venue.name.slice(0, MAX_FILE_VENUE_LENGTH),
  ];
  const slugs = parts.flatMap(
    (part) =>
      normalizeSearchText(part)
        .match(/[a-z0-9]+/g)
        ?.join('-') ?? [],
  );
  return `${slugs.join('_')}.pdf`;
}

/** Decodes one photo at a time to limit memory use. A missing or unreadable file is skipped. */
async function embedMeterPhotos(
  { adapters }: Runtime,
  context: FormatContext,
  { submission }: Receipt,
): Promise<EmbeddedPhoto[]> {
  const photos: EmbeddedPhoto[] = [];
  for (const { photoId, machineId } of submission.readings) {
    if (!photoId || !adapters.photoFiles.hasPhoto(photoId)) continue;
    const dataUri = await adapters.printing
      .encodeImage(adapters.photoFiles.getUri(photoId))
      .catch(adapters.logError);
    if (dataUri) photos.push({ caption: getMachineCode(context, machineId), dataUri });
  }
  return photos;
}
