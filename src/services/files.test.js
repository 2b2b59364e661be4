import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFilesService } from './files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareText(text) {
  await createFilesService().shareFile({ fileName: 'debts.csv', mimeType: 'text/csv', text });
  const [uri] = shareAsync.mock.lastCall;
  return new File(uri);
}

function mockPickedFile(content) {
  const file = new File(Paths.cache, 'picked.txt');
  file.create({ overwrite: true });
  file.write(content);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri }] });
  return file;
}

test('shares the new text when a file name is reused', async () => {
  await shareText('Visa');

  const sharedFile = await shareText('家賃');

  expect(await sharedFile.text()).toBe('家賃');
});

test('deletes shared files at the next launch', async () => {
  const sharedFile = await shareText('Visa');

  createFilesService();

  expect(sharedFile.exists).toBe(false);
});

test('reads a picked file and deletes its cached copy', async () => {
  const cachedCopy = mockPickedFile('ZWK1');

  expect(await createFilesService().pickTextFile()).toBe('ZWK1');
  expect(cachedCopy.exists).toBe(false);
});

test('reads the ASCII characters of a file that is not UTF-8', async () => {
  mockPickedFile(new Uint8Array(Buffer.from('Clé : ZWK1', 'latin1')));

  expect(await createFilesService().pickTextFile()).toContain('ZWK1');
});

test('returns null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await createFilesService().pickTextFile()).toBeNull();
});

test('rejects a file above 1 MB', async () => {
  mockPickedFile('x'.repeat(1_000_001));

  await expect(createFilesService().pickTextFile()).rejects.toMatchObject({ code: 'fileTooLarge' });
});
