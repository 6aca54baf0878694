import { useEffect, useEffectEvent, useId, useState, type ReactElement } from 'react';
import { usePlatform } from '../../hooks/app/use-platform';
import { IconButton } from '../controls/IconButton';
import { TextField, type TextFieldProps } from './TextField';
import { t } from '../../messages/translate';

interface PasswordFieldProps extends Omit<TextFieldProps, 'accessory' | 'id'> {
  readonly value: string;
  readonly onChangeText: (text: string) => void;
}

/** Clears and hides itself when the app is left, so that the next person cannot use or show it. */
export function PasswordField(fieldProps: PasswordFieldProps): ReactElement {
  const { appLifecycle } = usePlatform();
  const fieldId = useId();
  const [isVisible, setIsVisible] = useState(false);

  const resetField = useEffectEvent(() => {
    setIsVisible(false);
    // Owners clear their error on a change, and the user may not have seen it yet.
    if (fieldProps.value !== '') fieldProps.onChangeText('');
  });
  useEffect(
    () => appLifecycle.subscribe((event) => event === 'foreground' || resetField()),
    [appLifecycle],
  );

  return (
    <TextField
      {...fieldProps}
      // Credentials.kt empties views with this prefix, which React cannot while paused.
      id={`password-field${fieldId}`}
      autoCapitalize="none"
      secureTextEntry={!isVisible}
      // With a plain text type, keyboards would suggest and learn the visible password.
      keyboardType={isVisible ? 'visible-password' : 'default'}
      accessory={
        <IconButton
          variant="plain"
          tone="secondary"
          icon={isVisible ? 'eye-off' : 'eye'}
          label={isVisible ? t('controls.password.hide') : t('controls.password.show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
