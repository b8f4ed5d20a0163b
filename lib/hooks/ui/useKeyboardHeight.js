import { useKeyboardState } from 'react-native-keyboard-controller';

export function useKeyboardHeight() {
  return useKeyboardState((keyboard) => (keyboard.isVisible ? keyboard.height : 0));
}
