import * as v from 'valibot';

import { createMemoryStorage, failStorageCalls } from '../../tests/support/memoryStorage';
import { createRecordStorage } from './recordStorage';

const SCHEMA = v.object({ name: v.string() });

const onError = jest.fn();
let asyncStorage;
let storage;

beforeEach(() => {
  asyncStorage = createMemoryStorage();
  storage = createRecordStorage(asyncStorage, onError);
});

it('stores the format version with the data', async () => {
  await storage.writeRecord('key', { name: 'Ana' });

  expect(JSON.parse(await asyncStorage.getItem('key'))).toEqual({ format_version: 2, data: { name: 'Ana' } });
});

it('reads fields that the schema does not list', async () => {
  await storage.writeRecord('key', { name: 'Ana', party_size: 2 });

  expect(await storage.readRecord('key', SCHEMA)).toEqual({ name: 'Ana', party_size: 2 });
});

it('reads a missing record as null', async () => {
  expect(await storage.readRecord('key', SCHEMA)).toBeNull();
});

it.each([
  '{"format_version":1,"da',
  'null',
  '[]',
  '{"format_version":99,"data":{"name":"Ana"}}',
  '{"format_version":1,"data":{"name":7}}',
])('rejects the stored text %s as corrupt', async (text) => {
  await asyncStorage.setItem('key', text);

  await expect(storage.readRecord('key', SCHEMA)).rejects.toMatchObject({ code: 'record_corrupt' });
});

it('refuses a record whose UTF-8 size Android cannot read back', async () => {
  const write = storage.writeRecord('key', { name: '王'.repeat(700_000) });

  await expect(write).rejects.toMatchObject({ code: 'storage_write_failed' });
});

it('pads a short record to the length that iOS replaces atomically', async () => {
  await storage.writeRecord('key', { name: 'Ana' });

  expect(await asyncStorage.getItem('key')).toHaveLength(1025);
});

it('removes a corrupt optional record', async () => {
  await asyncStorage.setItem('key', '{');

  await storage.readOptionalRecord('key', SCHEMA);

  expect(await asyncStorage.getAllKeys()).toEqual([]);
});

it('keeps an optional record whose read fails', async () => {
  await storage.writeRecord('key', { name: 'Ana' });
  failStorageCalls(asyncStorage, 'getItem');

  await storage.readOptionalRecord('key', SCHEMA);

  expect(await asyncStorage.getAllKeys()).toEqual(['key']);
});

it('passes the failed write of an optional record to onError', async () => {
  failStorageCalls(asyncStorage, 'setItem');

  await storage.writeOptionalRecord('key', { name: 'Ana' });

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'storage_write_failed' }));
});
