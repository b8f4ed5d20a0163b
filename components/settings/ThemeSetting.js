import { usePreference } from '../../lib/hooks/usePreference';
import { ChoiceChips } from '../ui/ChoiceChips';

const THEME_OPTIONS = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

export function ThemeSetting() {
  const [themeMode, setThemeMode] = usePreference('themeMode');
  return (
    <ChoiceChips
      label="Theme"
      options={THEME_OPTIONS}
      selectedValues={[themeMode]}
      isStretched
      onSelect={setThemeMode}
    />
  );
}
