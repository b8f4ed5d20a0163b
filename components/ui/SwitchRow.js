import { Switch } from 'react-native-paper';

import { IconTile } from './IconTile';
import { Row } from './Row';

/** A press anywhere on the row toggles the switch. Screen readers get the switch alone. */
export function SwitchRow({ icon, title, subtitle, isOn, onToggle }) {
  return (
    <Row
      role="none"
      aria-hidden
      tabIndex={-1}
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={subtitle}
      control={
        <Switch
          accessible
          accessibilityLabel={title}
          accessibilityHint={subtitle}
          value={isOn}
          onValueChange={onToggle}
        />
      }
      onPress={() => onToggle(!isOn)}
    />
  );
}
