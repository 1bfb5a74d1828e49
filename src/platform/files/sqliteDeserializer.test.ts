import { createSqliteDeserializer } from './sqliteDeserializer';

test('each database gets its own connection', async () => {
  const deserializeDatabaseAsync = jest.fn();
  const bytes = Uint8Array.of(1);

  await createSqliteDeserializer({ deserializeDatabaseAsync })(bytes);

  expect(deserializeDatabaseAsync).toHaveBeenCalledWith(bytes, { useNewConnection: true });
});
