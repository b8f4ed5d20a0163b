import { Switch } from 'react-native-paper';

import { IconTile } from './IconTile';
import { Row } from './Row';

/** A press anywhere on the row toggles the switch. For screen readers, the switch is the only control. */
export function SwitchRow({ icon, title, subtitle, isOn, onToggle }) {
  return (
    <Row
      role="none"
      accessible={false}
      tabIndex={-1}
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={subtitle}
      control={<Switch accessibilityLabel={title} value={isOn} onValueChange={onToggle} />}
      onPress={() => onToggle(!isOn)}
    />
  );
}
