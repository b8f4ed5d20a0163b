import { AppError, assertAppError } from './errors';

it('absorbs an AppError', () => {
  expect(() => assertAppError(new AppError('not_found', 'tour_id=1 does not exist'))).not.toThrow();
});

it('rethrows a programming error', () => {
  expect(() => assertAppError(new TypeError('guest is undefined'))).toThrow('guest is undefined');
});
