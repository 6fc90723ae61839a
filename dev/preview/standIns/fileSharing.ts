import { addByteOrderMark, type FileSharing } from '../../../src/core/platform';

export const fileSharing: FileSharing = {
  async shareCsv({ fileName, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new File([addByteOrderMark(text)], fileName, { type: 'text/csv' }),
    );
    link.download = fileName;
    link.click();
  },
};
