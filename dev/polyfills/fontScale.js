import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const STORAGE_KEY = 'preview.fontScale';

// CSS variables are inherited, so a nested Text has its parent's maxFontSizeMultiplier.
const TEXT_SCALE = 'min(var(--font-scale), var(--max-font-scale, var(--font-scale)))';

function buildScaledStyle({ style, allowFontScaling = true, maxFontSizeMultiplier }) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return {
    '--max-font-scale': allowFontScaling ? maxFontSizeMultiplier?.toString() : '1',
    fontSize: fontSize && `calc(${fontSize}px * ${TEXT_SCALE})`,
    lineHeight: lineHeight && `calc(${lineHeight}px * ${TEXT_SCALE})`,
  };
}

function addFontScaling(Component) {
  const { render } = Component;
  Component.render = (props, ref) => render({ ...props, style: [props.style, buildScaledStyle(props)] }, ref);
}

function applyStoredFontScale() {
  const fontScale = Number(localStorage.getItem(STORAGE_KEY));
  Dimensions.get('window').fontScale = fontScale;
  document.documentElement.style.setProperty('--font-scale', fontScale);
}

// react-native-web fixes fontScale at 1, resets it on each resize, and ignores the scaling props.
if (localStorage.getItem(STORAGE_KEY)) {
  addFontScaling(Text);
  addFontScaling(TextInput);
  applyStoredFontScale();
  Dimensions.addEventListener('change', applyStoredFontScale);
}
