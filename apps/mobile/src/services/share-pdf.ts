import type { ReportOptions } from '@pcos/core';

/** The margin of every page, which the HTML's `@page` rule repeats for Android. */
export const PDF_MARGIN_PT = 44;

export interface PdfRequest {
  html: string;
  fileName: string;
  paperSize: ReportOptions['paperSize'];
}

/** Renders a PDF, opens the share sheet, and removes the file afterwards. */
export type SharePdf = (request: PdfRequest) => Promise<void>;
