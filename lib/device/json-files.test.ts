import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sweepCache } from './cache';
import { pickTextFile } from './file-picker';
import { shareJsonFile } from './json-files';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

const exported = () => new File(Paths.cache, 'Exports', 'a.json');

async function offer(text) {
  const file = new File(Paths.cache, 'DocumentPicker', 'copy.json');
  file.create({ intermediates: true });
  await file.write(text);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, size: file.size }] });
  return file;
}

test('a file is written in pieces, replaces the last one, and outlives the share sheet until a sweep', async () => {
  await shareJsonFile('a.json', async (append) => append('old'));
  await shareJsonFile('a.json', async (append) => {
    await append('["Zoë",');
    await append('2]');
  });
  expect(shareAsync).toHaveBeenLastCalledWith(exported().uri, {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
  expect(await exported().text()).toBe('["Zoë",2]');
  sweepCache();
  expect(exported().exists).toBe(false);
});

test('half a file is erased, and never shared', async () => {
  const sharing = shareJsonFile('a.json', async (append) => {
    await append('[');
    throw new Error('No space left');
  });
  await expect(sharing).rejects.toMatchObject({ kind: 'storage' });
  expect([exported().exists, shareAsync.mock.calls]).toEqual([false, []]);
});

test('a picked file loses its byte-order mark, and its copy is erased', async () => {
  const copy = await offer('\uFEFF["Zoë"]\r\n');
  expect(await pickTextFile(100)).toBe('["Zoë"]\r\n');
  expect(copy.exists).toBe(false);
});

test('an oversized file is refused, and a closed picker gives nothing', async () => {
  const copy = await offer('[1,2,3]');
  await expect(pickTextFile(6)).rejects.toMatchObject({ kind: 'file_too_large' });
  expect(copy.exists).toBe(false);
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickTextFile(6)).toBeNull();
});
