import { toast } from 'sonner-native';

/** Desktop browsers have no share sheet, so the preview uses the clipboard. */
export async function shareTextInBrowser(message: string): Promise<void> {
  await navigator.clipboard.writeText(message);
  toast('Copied to the clipboard');
}
