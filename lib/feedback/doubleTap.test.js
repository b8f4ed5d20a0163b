import { guardPress } from './doubleTap';

const onPress = jest.fn();

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.runOnlyPendingTimers());

function pressAt(pageX, pageY) {
  guardPress(onPress)({ nativeEvent: { pageX, pageY } });
}

it.each([
  { distance: 0, delayMs: 0, expectedCount: 1 },
  { distance: 20, delayMs: 499, expectedCount: 1 },
  { distance: 0, delayMs: 500, expectedCount: 2 },
  { distance: 24, delayMs: 0, expectedCount: 2 },
])(
  'accepts $expectedCount of two taps $distance points and $delayMs ms apart',
  ({ distance, delayMs, expectedCount }) => {
    pressAt(100, 200);

    jest.advanceTimersByTime(delayMs);
    pressAt(100, 200 + distance);

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  },
);

it('blocks a second point for its own full interval', () => {
  pressAt(100, 200);
  jest.advanceTimersByTime(400);
  pressAt(100, 300);

  jest.advanceTimersByTime(400);
  pressAt(100, 300);

  expect(onPress).toHaveBeenCalledTimes(2);
});

it.each([undefined, 0])('accepts every press whose position is %s', (coordinate) => {
  pressAt(coordinate, coordinate);

  pressAt(coordinate, coordinate);

  expect(onPress).toHaveBeenCalledTimes(2);
});
