import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { DEFAULT_CONDITIONS, type DeviceConditions, type DeviceOutput } from '../../dev/fakes/deviceConditions';
import { createFakeFileService, type FileContent } from '../../dev/fakes/fakeFileService';
import { openDatabase, type SqlConnection } from '../../src/database/openDatabase';

import { createManualTimer } from './manualTimer';
import { openSqlJsConnection } from './sqlJsConnection';

/** A simulated phone with real SQLite and a manual clock. */
export async function createTestDevice(
  initialConditions: Partial<DeviceConditions> = {},
  existingConnection?: SqlConnection,
) {
  const conditions = { ...DEFAULT_CONDITIONS, ...initialConditions };
  const timer = createManualTimer();
  const sqlConnection = existingConnection ?? (await openSqlJsConnection());
  const outputs: DeviceOutput[] = [];
  const sharedFiles: { fileName: string; text: string }[] = [];
  let availableFile: FileContent | null = null;

  const services = {
    ...createFakeServices({ conditions, timer, onOutput: (output) => outputs.push(output) }, sqlConnection),
    clock: timer,
    deserializeDatabase: openSqlJsConnection,
    fileService: createFakeFileService({
      getPickedFile: () => availableFile,
      getIncomingFile: () => availableFile,
      onShare: (file) => sharedFiles.push(file),
    }),
    openSystemSettings: () => {},
  };

  return {
    services,
    conditions,
    timer,
    outputs,
    sharedFiles,
    /** Bypasses `conditions.storage`. */
    database: await openDatabase(sqlConnection),
    getOutputTexts: (kind: DeviceOutput['kind']) =>
      outputs.filter((output) => output.kind === kind).map(({ text }) => text),
    /** Sets the file that the picker returns and that an incoming URL leads to. */
    provideFile(fileName: string, content: string | Uint8Array) {
      availableFile = { fileName, bytes: typeof content === 'string' ? new TextEncoder().encode(content) : content };
    },
  };
}
