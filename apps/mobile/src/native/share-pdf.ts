import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { PDF_MARGIN_PT, type PdfRequest } from '../services/share-pdf';
import { shareTemporaryFile } from './share-temporary-file';

const PAGE_SIZES_PT = { a4: { width: 595, height: 842 }, letter: { width: 612, height: 792 } };
const MARGINS = {
  top: PDF_MARGIN_PT,
  right: PDF_MARGIN_PT,
  bottom: PDF_MARGIN_PT,
  left: PDF_MARGIN_PT,
};

export function sharePdf({ html, fileName, paperSize }: PdfRequest): Promise<void> {
  async function printPdf(file: File): Promise<void> {
    const { uri } = await printToFileAsync({ html, margins: MARGINS, ...PAGE_SIZES_PT[paperSize] });
    await new File(uri).move(file);
  }
  return shareTemporaryFile(fileName, printPdf, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
}
