import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { ServiceError } from './ServiceError';

const MAX_PICKED_FILE_BYTES = 1_000_000;

async function readPickedFile() {
  // Mail and cloud apps label text files inconsistently, so the picker does not filter by type.
  const result = await getDocumentAsync({ copyToCacheDirectory: true });
  if (result.canceled) return null;

  const cachedCopy = new File(result.assets[0].uri);
  try {
    if (cachedCopy.size > MAX_PICKED_FILE_BYTES) throw new ServiceError('fileTooLarge');
    // On iOS, `text()` throws if it cannot determine the encoding.
    return new TextDecoder().decode(await cachedCopy.bytes());
  } finally {
    cachedCopy.delete();
  }
}

/**
 * Shared files are plaintext. On Android the receiving app can still be reading one after the share sheet
 * has closed, so they are deleted at the next launch.
 */
function deletePreviousExports(exportDirectory) {
  try {
    if (exportDirectory.exists) exportDirectory.delete();
  } catch {
    // A failure must not prevent the launch. The next launch tries again.
  }
}

export function createFilesService() {
  const exportDirectory = new Directory(Paths.cache, 'exports');
  deletePreviousExports(exportDirectory);

  return {
    async shareFile({ fileName, mimeType, text }) {
      try {
        const file = new File(exportDirectory, fileName);
        file.create({ intermediates: true, overwrite: true });
        file.write(text);
        await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
      } catch (cause) {
        throw new ServiceError('shareFailed', { cause });
      }
    },

    /** Resolves with the text of the file that the user picks, or `null` if they cancel. */
    async pickTextFile() {
      try {
        return await readPickedFile();
      } catch (cause) {
        throw cause instanceof ServiceError ? cause : new ServiceError('fileUnreadable', { cause });
      }
    },
  };
}
