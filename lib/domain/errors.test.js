import { AppError, rethrowUnexpectedError } from './errors';

it('does not rethrow an AppError', () => {
  expect(() => rethrowUnexpectedError(new AppError('not_found', 'tour_id=1 does not exist'))).not.toThrow();
});

it('rethrows a programming error', () => {
  expect(() => rethrowUnexpectedError(new TypeError('guest is undefined'))).toThrow('guest is undefined');
});
