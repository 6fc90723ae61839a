import { CachesDirectoryPath, mkdir, exists, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import { addByteOrderMark, type FileSharing } from '../core/platform';

// On Android, react-native-share's file provider exposes the cache directory.
const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

/** The receiving app may read a file after the share sheet closes, so the next export deletes it. */
async function resetExportDirectory(): Promise<void> {
  if (await exists(EXPORT_DIRECTORY)) {
    await unlink(EXPORT_DIRECTORY);
  }
  await mkdir(EXPORT_DIRECTORY);
}

export const fileSharing: FileSharing = {
  async shareCsv({ fileName, text }) {
    // The path is also used as a URL, so it keeps only characters that need no escaping.
    const path = `${EXPORT_DIRECTORY}/${fileName.replace(/[^\w.-]+/g, '-')}`;
    await resetExportDirectory();
    await writeFile(path, addByteOrderMark(text), 'utf8');
    await Share.open({ url: `file://${path}`, type: 'text/csv', failOnCancel: false });
  },
};
