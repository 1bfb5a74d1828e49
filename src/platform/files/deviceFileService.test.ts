import { createFileSystemDouble } from '../../../test/support/fileSystemDouble';

import { createDeviceFileService } from './deviceFileService';

const BYTES = Uint8Array.of(1, 2, 3);
const PICKER_COPY_URI = 'file:///var/app/Caches/DocumentPicker/3f2a.csv';
const INBOX_URI = 'file:///private/var/app/Documents/Inbox/Kapitel%204.csv';
const CONTENT_URI = 'content://downloads/document/msf%3A31';
const SHARE_SHEET_URL = 'voiceflashcards://expo-sharing';
const OUTGOING_URI = 'file:///var/app/Caches/outgoing-files/Station.json';
const OUTGOING_FILE = { fileName: 'Station.json', mimeType: 'application/json', chunks: ['a', 'ß'] };

function createTestService(files = {}) {
  const contentByUri = new Map(Object.entries(files));
  const fileSystem = createFileSystemDouble(contentByUri);
  const documentPicker = {
    getDocumentAsync: jest.fn(async () => ({ canceled: false, assets: [{ uri: PICKER_COPY_URI, name: 'Deck.apkg' }] })),
  };
  const sharing = {
    getSharedPayloads: jest.fn(() => [{ value: CONTENT_URI, shareType: 'file' }]),
    clearSharedPayloads: jest.fn(),
    shareAsync: jest.fn(),
  };
  const service = createDeviceFileService({ documentPicker, fileSystem, sharing });
  return { service, contentByUri, documentPicker, fileSystem, sharing };
}

async function* generateChunks(...chunks) {
  for (const chunk of chunks) {
    if (chunk instanceof Error) throw chunk;
    yield chunk;
  }
}

describe('pickFile', () => {
  test('returns the content under its original name', async () => {
    const { service } = createTestService({ [PICKER_COPY_URI]: BYTES });

    expect(await service.pickFile()).toEqual({ kind: 'file', file: { bytes: BYTES, fileName: 'Deck.apkg' } });
  });

  test.each([3, 150_000_001])('deletes a cached copy of %i bytes', async (byteCount) => {
    const { service, contentByUri } = createTestService({ [PICKER_COPY_URI]: new Uint8Array(byteCount) });

    await service.pickFile();

    expect(contentByUri.size).toBe(0);
  });

  test('returns the file although its copy cannot be deleted', async () => {
    const { service, fileSystem } = createTestService({ [PICKER_COPY_URI]: BYTES });
    jest.spyOn(fileSystem.File.prototype, 'delete').mockImplementation(() => {
      throw new Error('permission denied');
    });

    expect((await service.pickFile()).kind).toBe('file');
  });

  test('refuses an oversized file before reading it', async () => {
    const { service, fileSystem } = createTestService({ [PICKER_COPY_URI]: new Uint8Array(150_000_001) });
    jest.spyOn(fileSystem.File.prototype, 'bytes').mockRejectedValue(new Error('out of memory'));

    expect((await service.pickFile()).kind).toBe('package-too-large');
  });

  test('reports a cancelled picker', async () => {
    const { service, documentPicker } = createTestService();
    documentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await service.pickFile()).toEqual({ kind: 'cancelled' });
  });

  test('reports a picker failure as unreadable', async () => {
    const { service, documentPicker } = createTestService();
    documentPicker.getDocumentAsync.mockRejectedValue(new Error('download failed'));

    expect(await service.pickFile()).toEqual({ kind: 'unreadable' });
  });
});

describe('openIncomingUrl', () => {
  test.each([
    [INBOX_URI, 'Kapitel 4.csv'],
    [CONTENT_URI, null],
    [SHARE_SHEET_URL, null],
  ])('reads %s', async (url, fileName) => {
    const { service } = createTestService({ [INBOX_URI]: BYTES, [CONTENT_URI]: BYTES });

    expect(await service.openIncomingUrl(url)).toEqual({ kind: 'file', file: { bytes: BYTES, fileName } });
  });

  test('deletes the iOS Inbox copy', async () => {
    const { service, contentByUri } = createTestService({ [INBOX_URI]: BYTES });

    await service.openIncomingUrl(INBOX_URI);

    expect(contentByUri.size).toBe(0);
  });

  test.each([
    CONTENT_URI,
    'file:///storage/emulated/0/Documents/Inbox/list.csv',
    'file:///var/app/Documents/SQLite/app.db',
  ])('never deletes %s', async (url) => {
    const { service, contentByUri } = createTestService({ [url]: BYTES });

    await service.openIncomingUrl(url);

    expect(contentByUri.has(url)).toBe(true);
  });

  test('clears the share sheet payload', async () => {
    const { service, sharing } = createTestService({ [CONTENT_URI]: BYTES });

    await service.openIncomingUrl(SHARE_SHEET_URL);

    expect(sharing.clearSharedPayloads).toHaveBeenCalledTimes(1);
  });

  test('reports a share without a file as unreadable', async () => {
    const { service, sharing } = createTestService();
    sharing.getSharedPayloads.mockReturnValue([]);

    expect(await service.openIncomingUrl(SHARE_SHEET_URL)).toEqual({ kind: 'unreadable' });
  });

  test('reports an expired grant as unreadable', async () => {
    const { service } = createTestService();

    expect(await service.openIncomingUrl(CONTENT_URI)).toEqual({ kind: 'unreadable' });
  });
});

describe('shareFile', () => {
  test.each([
    ['an array', ['a', 'ß']],
    ['an async generator', generateChunks('a', 'ß')],
  ])('writes the chunks of %s as UTF-8', async (_, chunks) => {
    const { service, contentByUri } = createTestService();

    await service.shareFile({ ...OUTGOING_FILE, chunks });

    expect(contentByUri.get(OUTGOING_URI)).toEqual(Uint8Array.of(0x61, 0xc3, 0x9f));
  });

  test('opens the share sheet with the file', async () => {
    const { service, sharing } = createTestService();

    await service.shareFile(OUTGOING_FILE);

    expect(sharing.shareAsync).toHaveBeenCalledWith(OUTGOING_URI, { mimeType: 'application/json' });
  });

  test('deletes the previously shared file', async () => {
    const { service, contentByUri } = createTestService();
    await service.shareFile({ ...OUTGOING_FILE, fileName: 'Earlier.json' });

    await service.shareFile(OUTGOING_FILE);

    expect([...contentByUri.keys()]).toEqual([OUTGOING_URI]);
  });

  test('rejects when a chunk fails', async () => {
    const { service } = createTestService();
    const chunks = generateChunks('a', new Error('query failed'));

    await expect(service.shareFile({ ...OUTGOING_FILE, chunks })).rejects.toThrow('query failed');
  });

  test('closes the file when a chunk fails', async () => {
    const { service, fileSystem } = createTestService();

    await Promise.allSettled([
      service.shareFile({ ...OUTGOING_FILE, chunks: generateChunks(new Error('query failed')) }),
    ]);

    expect(fileSystem.openHandleUris.size).toBe(0);
  });
});
