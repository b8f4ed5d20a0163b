import transitionCases from '../../tests/cases/status-transitions.json';
import { isTransitionAllowed } from './transitions';

it.each(transitionCases)('$from_status to $to_status is allowed: $is_allowed', (transitionCase) => {
  const { from_status, to_status, is_allowed } = transitionCase;

  expect(isTransitionAllowed(from_status, to_status)).toBe(is_allowed);
});
