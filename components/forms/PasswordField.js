import { useState } from 'react';

import { MIN_PASSWORD_LENGTH } from '../../lib/domain/formSchemas/accountForms';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useFieldStyles } from './fieldStyles';
import { TextField } from './TextField';

/** `isNew` selects the field `new_password` instead of `current_password`. */
export function PasswordField({ isNew = false, ...textFieldProps }) {
  const styles = useFieldStyles();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      name={isNew ? 'new_password' : 'current_password'}
      icon="lock-closed-outline"
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      secureTextEntry={!isVisible}
      accessory={
        <Touchable
          aria-label={`${isVisible ? 'Hide' : 'Show'} ${textFieldProps.label.toLowerCase()}`}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.accessory}
        >
          <Icon name={isVisible ? 'eye-off-outline' : 'eye-outline'} color="textMuted" />
        </Touchable>
      }
      {...textFieldProps}
    />
  );
}
