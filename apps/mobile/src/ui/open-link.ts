import { Linking } from 'react-native';
import { toast } from 'sonner-native';

/** Opens `url` outside the app, and shows it when nothing on the phone can open it. */
export function openLink(url: string): void {
  Linking.openURL(url).catch(() => toast.error(`Can't open ${url}`));
}
