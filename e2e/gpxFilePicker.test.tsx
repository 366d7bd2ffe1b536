import { pickFile } from '@lib/filePicker';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

function offerFile(bytes) {
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'route.gpx.xml', uri: 'file:///route' }] });
  File.mockImplementation(() => ({
    size: bytes.length,
    bytes: async () => Uint8Array.from(bytes),
  }));
}

test('the picker allows every file type', async () => {
  offerFile(Buffer.from('<gpx/>'));
  await pickFile();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*' });
});

test('a byte that is not valid UTF-8 affects only its own character', async () => {
  offerFile(Buffer.from('<name>Café</name>', 'latin1'));
  const file = await pickFile();
  expect(await file.readText()).toBe('<name>Caf\ufffd</name>');
});

test('cancelling the picker gives no file', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile()).toBeNull();
});
