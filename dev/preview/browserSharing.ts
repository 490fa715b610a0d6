import type { SharedItem } from '../fakes/sharing';

/** Opens the item in a new tab. For a PDF it also opens the browser's print dialog, which can save it. */
export function openSharedItem(item: SharedItem): void {
  const [content, type] = 'html' in item ? [item.html, 'text/html'] : [item.text, 'text/plain'];
  const tab = window.open(URL.createObjectURL(new Blob([content], { type: `${type};charset=utf-8` })));
  if ('html' in item) tab?.addEventListener('load', () => tab.print());
}
