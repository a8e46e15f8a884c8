import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';

// On Android the share sheet closes before the receiving app has read the file.
const REMOVAL_DELAY_MS = Platform.OS === 'android' ? 5 * 60_000 : 0;

const sharedDirectory = new Directory(Paths.cache, 'shared');
// Removes what was left when the app closed during a share.
if (sharedDirectory.exists) sharedDirectory.delete();

/** Calls `writeFile` to fill a file named `fileName`, shares it, and removes it afterwards. */
export async function shareTemporaryFile<Result>(
  fileName: string,
  writeFile: (file: File) => Promise<Result>,
  options: SharingOptions,
): Promise<Result> {
  const directory = new Directory(sharedDirectory, String(Date.now()));
  directory.create({ intermediates: true });
  try {
    const file = new File(directory, fileName);
    const result = await writeFile(file);
    await shareAsync(file.uri, options);
    return result;
  } finally {
    setTimeout(() => {
      if (directory.exists) directory.delete();
    }, REMOVAL_DELAY_MS);
  }
}
