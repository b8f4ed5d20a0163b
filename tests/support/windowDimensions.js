import { Dimensions } from 'react-native';

/** Sets the window to a 390 × 844 phone with the default text size, except for `overrides`. */
export function setWindowDimensions(overrides) {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale: 1, ...overrides } });
}
