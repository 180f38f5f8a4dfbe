import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import type { Control } from 'react-hook-form';

import { FormTextField } from '../../../components/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { countCharacters } from '../../../utils/text';
import { useCurrentUser } from '../../base/session/useCurrentUser';

interface Props {
  control: Control<{ password: string }>;
  onSubmit: () => void;
}

export function PasswordField({ control, onSubmit }: Props) {
  const { passwordMinLength, passwordMaxLength } = useCurrentUser().inputLimits;
  const [isVisible, setIsVisible] = useState(false);

  function validateLength(password: string) {
    const length = countCharacters(password);
    return (
      (length >= passwordMinLength && length <= passwordMaxLength) ||
      `A password has ${passwordMinLength} to ${passwordMaxLength} characters.`
    );
  }

  return (
    <FormTextField
      control={control}
      name="password"
      rules={{ validate: validateLength }}
      label="Room password"
      icon={KeyRound}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={() => onSubmit()}
      trailing={
        <IconButton
          icon={isVisible ? EyeOff : Eye}
          label={isVisible ? 'Hide password' : 'Show password'}
          variant="plain"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
