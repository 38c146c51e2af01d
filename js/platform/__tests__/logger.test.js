import {createFakeStorage} from '../../../dev/fakes/storage.fake';
import {ApiError} from '../../api/ApiError';
import {createLogger} from '../logger';

let fakeStorage;
let logger;

beforeEach(() => {
  fakeStorage = createFakeStorage();
  logger = createLogger(fakeStorage.createStorage('errorLog'));
});

function restartLogger() {
  logger = createLogger(fakeStorage.createStorage('errorLog'));
}

test('an entry survives a restart', async () => {
  await logger.logError('push changes', new ApiError({status: 503, code: 'unavailable', message: 'try later'}));
  restartLogger();

  expect(await logger.readLog()).toContain('push changes: ApiError unavailable 503 (count: 1)');
});

test('an entry names the cause and the function that threw', async () => {
  function parseRecord() {
    return new Error('read failed', {cause: new SyntaxError('bad JSON')});
  }

  await logger.logError('read record', parseRecord());

  expect(await logger.readLog()).toMatch(/Error, caused by SyntaxError \(count: 1\)\n {2}at parseRecord \d+:\d+/);
});

test.each([
  ['a message', new SyntaxError('Unexpected token in {"name":"Mara Vint"')],
  ['a message that resembles a stack frame', new Error('notes:\n  at Mara (studio:10:30)')],
  ['a cause', new Error('write failed', {cause: new Error('Mara Vint')})],
  ['a code', Object.assign(new Error('copy failed'), {code: '/share/Mara Vint.pdf'})],
  ['a thrown string', 'Mara Vint'],
])('record content in %s is not stored', async (description, error) => {
  await logger.logError('share record', error);

  const {entries} = fakeStorage.getEntries();
  expect(entries).toContain('share record');
  expect(entries).not.toContain('Mara');
});

test('the log keeps the newest 100 entries', async () => {
  for (let index = 0; index < 101; index++) {
    await logger.logError(`operation ${index}`, null);
  }

  const lines = (await logger.readLog()).split('\n');
  expect(lines).toHaveLength(100);
  expect(lines[0]).toContain('operation 1:');
});

test('a repeated error is counted in one entry', async () => {
  await Promise.all([logger.logError('pull records', null), logger.logError('pull records', null)]);

  expect(await logger.readLog()).toMatch(/^\S+ pull records: unknown \(count: 2\)$/);
});

test('a connection error is not logged', async () => {
  await logger.logError('pull records', new ApiError({code: 'network_error', message: 'offline'}));

  expect(await logger.readLog()).toBe('');
});

test('an entry that could not be written is saved with the next one', async () => {
  fakeStorage.failNextWrite();
  await logger.logError('save set', null);
  await logger.logError('save client', null);
  restartLogger();

  expect(await logger.readLog()).toContain('save set');
});
