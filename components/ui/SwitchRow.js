import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { IconTile } from './IconTile';
import { Row } from './Row';

/** The row is the control. The platform's switch only shows the state, because it takes both taps of a double tap. */
export function SwitchRow({ icon, title, subtitle, isOn, onToggle }) {
  return (
    <Row
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={subtitle}
      leading={<IconTile icon={icon} />}
      title={title}
      subtitle={subtitle}
      trailing={
        <View aria-hidden inert style={styles.indicator}>
          <Switch value={isOn} />
        </View>
      }
      onPress={() => onToggle(!isOn)}
    />
  );
}

const styles = StyleSheet.create({ indicator: { pointerEvents: 'none' } });
