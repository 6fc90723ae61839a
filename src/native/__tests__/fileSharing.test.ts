import { fileSystemModule, shareModule } from './nativeModuleStubs';
import { fileSharing } from '../fileSharing';

const SALES_FILE = { fileName: 'sales.csv', text: 'Date,Total' };

test.each([
  ['without', 'é'],
  ['with', '\uFEFFé'],
])('writes UTF-8 with one byte order mark for text %s a mark', async (_description, text) => {
  await fileSharing.shareCsv({ fileName: 'sales.csv', text });

  const [, base64Content] = fileSystemModule.writeFile.mock.lastCall;
  expect(Buffer.from(base64Content, 'base64').toString('hex')).toBe('efbbbfc3a9');
});

test('shares the file from the cache directory as text/csv', async () => {
  await fileSharing.shareCsv(SALES_FILE);

  const [options] = shareModule.open.mock.lastCall;
  expect(options.urls ?? [options.url]).toEqual(['file:///cache/exports/sales.csv']);
  expect(options.type).toBe('text/csv');
});

test('replaces file name characters that are special in a path or URL', async () => {
  await fileSharing.shareCsv({ fileName: 'Cut & Co/#1 sales.csv', text: '' });

  expect(fileSystemModule.writeFile.mock.lastCall[0]).toBe('/cache/exports/Cut-Co-1-sales.csv');
});

test('deletes the previous export', async () => {
  fileSystemModule.exists.mockResolvedValueOnce(true);

  await fileSharing.shareCsv(SALES_FILE);

  expect(fileSystemModule.unlink).toHaveBeenCalledWith('/cache/exports');
});

test('resolves when the user dismisses the share sheet', async () => {
  shareModule.open.mockResolvedValueOnce({ success: false, message: 'CANCELED' });

  await expect(fileSharing.shareCsv(SALES_FILE)).resolves.toBeUndefined();
});
