import { Appearance } from 'react-native';

// react-native-web lacks setColorScheme. The CSS property themes the browser's scroll bars and autofill.
Appearance.setColorScheme = (colorScheme) => {
  document.documentElement.style.colorScheme = colorScheme === 'unspecified' ? 'light dark' : colorScheme;
};
