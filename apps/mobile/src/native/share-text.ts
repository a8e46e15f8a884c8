import { Share } from 'react-native';

/** Resolves whether the user shares `message` or dismisses the share sheet. */
export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
