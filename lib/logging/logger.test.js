import { AppError } from '../domain/errors';
import { logError } from './logger';

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation();
});

it('logs the operation, code and endpoint of an AppError as info', () => {
  logError('refreshStaff', new AppError('permission_denied', 'role=guide', { endpoint: 'GET /staff' }));

  expect(JSON.parse(console.info.mock.lastCall[0])).toMatchObject({
    operation: 'refreshStaff',
    error: { code: 'permission_denied', endpoint: 'GET /staff' },
  });
});

it('logs the stack frames of an unexpected error as an error', () => {
  logError('render', new TypeError('guest is undefined'));

  expect(JSON.parse(console.error.mock.lastCall[0]).error.stackFrames[0]).toContain('logger.test.js');
});

it.each([
  ['the message', new Error('Cannot call Amara Okafor')],
  ['a message line that resembles a stack frame', new Error('Invalid note:\n  at the pier with Amara')],
  ['the message of the cause', new Error('read failed', { cause: new SyntaxError('near "Amara"') })],
  ['a thrown string', 'Amara Okafor'],
])('omits %s', (_, error) => {
  logError('render', error);

  expect(console.error.mock.lastCall[0]).not.toContain('Amara');
});
