import { useState, type ReactElement } from 'react';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(fieldProps: Omit<TextFieldProps, 'accessory'>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      {...fieldProps}
      autoCapitalize="none"
      secureTextEntry={!isVisible}
      // With a plain text type, keyboards would suggest and learn the visible password.
      keyboardType={isVisible ? 'visible-password' : 'default'}
      accessory={
        <IconButton
          variant="plain"
          tone="secondary"
          icon={isVisible ? 'eye-off' : 'eye'}
          label={isVisible ? 'Hide password' : 'Show password'}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
