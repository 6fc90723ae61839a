import type { CsvFile, FileSharing } from '../../../src/core/platform';

export interface FakeFileSharing extends FileSharing {
  sharedFiles: CsvFile[];
}

export function createFakeFileSharing(): FakeFileSharing {
  const sharedFiles: CsvFile[] = [];
  return {
    sharedFiles,
    async shareCsv(file) {
      sharedFiles.push(file);
    },
  };
}
