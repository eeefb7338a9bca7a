import Share from 'react-native-share';
import { fileSharer } from '../../../src/adapters/native/fileSharer';
import { entries } from './support/fileSystemStub';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('./support/fileSystemStub'),
);
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const EXPORT_PATH = '/caches/exports/export.json';

beforeEach(() => entries.clear());

async function shareFile(success: boolean) {
  jest.mocked(Share.open).mockResolvedValue({ success, message: '' });
  const file = await fileSharer.createJsonFile('export.json');
  return file.share();
}

test('appends text in order', async () => {
  const file = await fileSharer.createJsonFile('export.json');

  await file.appendText('{');
  await file.appendText('}');

  expect(entries.get(EXPORT_PATH)).toBe('{}');
});

test('empties an earlier file of the same name', async () => {
  await (await fileSharer.createJsonFile('export.json')).appendText('{}');

  await fileSharer.createJsonFile('export.json');

  expect(entries.get(EXPORT_PATH)).toBe('');
});

test('shares a file URL in the cache directory as JSON', async () => {
  await shareFile(true);

  expect(Share.open).toHaveBeenLastCalledWith({
    url: `file://${EXPORT_PATH}`,
    type: 'application/json',
    failOnCancel: false,
  });
});

test('resolves to false when the sheet is dismissed', async () => {
  expect(await shareFile(false)).toBe(false);
});

test('keeps a shared file for the target to read', async () => {
  await shareFile(true);

  expect(entries.has(EXPORT_PATH)).toBe(true);
});

test('deletes exported files', async () => {
  await fileSharer.createJsonFile('export.json');

  await fileSharer.deleteFiles();

  expect(entries.size).toBe(0);
});

test('deleteFiles resolves when nothing was exported', async () => {
  await expect(fileSharer.deleteFiles()).resolves.toBeUndefined();
});
