import type { PdfRequest } from '@pcos/mobile/src/services/share-pdf';

/** Opens the page in a new tab, from which the browser prints it as a PDF. */
export function openPrintablePage({ html }: PdfRequest): Promise<void> {
  open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  return Promise.resolve();
}
