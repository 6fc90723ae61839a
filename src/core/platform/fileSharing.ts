export interface CsvFile {
  /** Includes the `.csv` extension. */
  fileName: string;
  text: string;
}

export interface FileSharing {
  /**
   * Opens the share sheet with a UTF-8 file that starts with exactly one byte order mark, whether
   * or not `text` has one. Also resolves when the user dismisses the sheet.
   */
  shareCsv(file: CsvFile): Promise<void>;
}

const BYTE_ORDER_MARK = '\uFEFF';

/** Excel needs the mark to detect UTF-8, and HTTP clients strip it when they decode a response. */
export function addByteOrderMark(text: string): string {
  return text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
}
