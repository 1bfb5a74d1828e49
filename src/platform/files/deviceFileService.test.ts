import { randomUUID } from 'node:crypto';

import { createFileSystemDouble } from '../../../test/support/fileSystemDouble';

import { createDeviceFileService } from './deviceFileService';

const BYTES = Uint8Array.of(1, 2, 3);
const PICKER_COPY_URI = 'file:///var/app/Caches/DocumentPicker/3f2a.csv';
const STALE_COPY_URI = 'file:///var/app/Caches/incoming-files/7c1d';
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
  const service = createDeviceFileService({ crypto: { randomUUID }, documentPicker, fileSystem, sharing });
  return { service, contentByUri, documentPicker, fileSystem, sharing };
}

async function* generateChunks(...chunks) {
  for (const chunk of chunks) {
    if (chunk instanceof Error) throw chunk;
    yield chunk;
  }
}

describe('pickFile', () => {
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

describe('a picked file', () => {
  let service;
  let contentByUri;
  let fileSystem;
  let file;

  beforeEach(async () => {
    ({ service, contentByUri, fileSystem } = createTestService({ [PICKER_COPY_URI]: BYTES, [STALE_COPY_URI]: BYTES }));
    ({ file } = await service.pickFile());
  });

  test('has its original name', () => {
    expect(file.fileName).toBe('Deck.apkg');
  });

  test.each([
    [0, 2, [1, 2]],
    [1, 5, [2, 3]],
  ])('is read from offset %i, up to %i bytes', async (offset, maxByteCount, expectedBytes) => {
    expect([...(await file.readBytes(offset, maxByteCount))]).toEqual(expectedBytes);
  });

  test('is closed after a read', async () => {
    await file.readBytes(0, 3);

    expect(fileSystem.openHandleUris.size).toBe(0);
  });

  test('replaces the copies of an earlier launch', () => {
    expect(contentByUri.has(STALE_COPY_URI)).toBe(false);
  });

  test('stays readable after another file is opened', async () => {
    contentByUri.set(CONTENT_URI, Uint8Array.of(9));

    await service.openIncomingUrl(CONTENT_URI);

    expect(await file.readBytes(0, 3)).toEqual(BYTES);
  });

  test('leaves no copy after its release', () => {
    file.release();

    expect(contentByUri.size).toBe(0);
  });

  test('leaves no copy after deleteCachedFiles', () => {
    service.deleteCachedFiles();

    expect(contentByUri.size).toBe(0);
  });

  test('can be released after the system has cleared the cache', () => {
    contentByUri.clear();

    expect(file.release).not.toThrow();
  });
});

describe('openIncomingUrl', () => {
  test.each([
    [INBOX_URI, 'Kapitel 4.csv'],
    [CONTENT_URI, null],
    [SHARE_SHEET_URL, null],
  ])('opens %s', async (url, fileName) => {
    const { service } = createTestService({ [INBOX_URI]: BYTES, [CONTENT_URI]: BYTES });

    expect(await service.openIncomingUrl(url)).toMatchObject({ kind: 'file', file: { byteCount: 3, fileName } });
  });

  test('deletes the iOS Inbox copy', async () => {
    const { service, contentByUri } = createTestService({ [INBOX_URI]: BYTES });

    await service.openIncomingUrl(INBOX_URI);

    expect(contentByUri.has(INBOX_URI)).toBe(false);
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

  test('leaves no partial copy after a failure', async () => {
    const { service, contentByUri } = createTestService();

    await service.openIncomingUrl(CONTENT_URI);

    expect(contentByUri.size).toBe(0);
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

  test('leaves no file after deleteCachedFiles', async () => {
    const { service, contentByUri } = createTestService();
    await service.shareFile(OUTGOING_FILE);

    service.deleteCachedFiles();

    expect(contentByUri.size).toBe(0);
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
