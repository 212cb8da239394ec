import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { deleteIfExists } from './deleteIfExists';

function getDocumentDirectory() {
  return new Directory(Paths.cache, 'shared-documents');
}

/** A receipt number such as "2027/015" must not become a path. The share sheet needs ".pdf". */
function sanitizeFileName(fileName) {
  return `${fileName.replace(/\.pdf$/i, '').replace(/[\\/:*?"<>|#%]/g, '-')}.pdf`;
}

export function createFilesService() {
  return {
    /** The file outlives the share sheet, because the receiving Android app reads it afterwards. */
    async sharePdfDocument({ fileName, pdfBase64, dialogTitle }) {
      const directory = getDocumentDirectory();
      directory.create({ idempotent: true });
      const file = new File(directory, sanitizeFileName(fileName));
      file.create({ overwrite: true });
      file.write(pdfBase64, { encoding: 'base64' });
      await shareAsync(file.uri, {
        mimeType: 'application/pdf',
        UTI: 'com.adobe.pdf',
        dialogTitle,
      });
    },

    deleteAllFiles: async () => deleteIfExists(getDocumentDirectory()),
  };
}
