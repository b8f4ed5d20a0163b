import { usePreference } from '../../lib/hooks/session/usePreference';
import { useIsNarrowScreen } from '../../lib/hooks/ui/useIsNarrowScreen';
import { ChoiceChips } from '../ui/ChoiceChips';

const THEME_OPTIONS = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];
const TEXT_ONLY_OPTIONS = THEME_OPTIONS.map(({ value, label }) => ({ value, label }));

export function ThemeSetting() {
  const [themeMode, setThemeMode] = usePreference('themeMode');
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <ChoiceChips
      label="Theme"
      options={isNarrowScreen ? TEXT_ONLY_OPTIONS : THEME_OPTIONS}
      selectedValues={[themeMode]}
      isStretched
      onSelect={setThemeMode}
    />
  );
}
