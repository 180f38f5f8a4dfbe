import { type PropsWithChildren, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { getErrorMessage } from '../../../api/errorMessages';
import { useUpdateMeMutation } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { FormTextField } from '../../../components/FormTextField';
import { InlineError } from '../../../components/InlineError';
import { ScrollBody } from '../../../components/ScrollBody';
import { createTextValidator } from '../../../utils/text';
import { useCurrentUser } from '../../base/session/useCurrentUser';
import { AvatarPicker } from './AvatarPicker';

interface Props {
  submitLabel: string;
  /** Asks before unsaved changes are discarded. The form must then be inside a navigator. */
  hasDiscardGuard?: boolean;
  onSaved?: () => void;
}

/** `children` are shown above the fields. */
export function ProfileForm({
  submitLabel,
  hasDiscardGuard,
  onSaved,
  children,
}: PropsWithChildren<Props>) {
  const { id, displayName, avatarUrl, inputLimits } = useCurrentUser();
  const [updateMe, { error, isLoading }] = useUpdateMeMutation();
  const [isUploading, setIsUploading] = useState(false);
  const { control, formState, handleSubmit, setValue, watch } = useForm({
    defaultValues: { displayName, avatarUrl },
  });
  // The photo would push the name field behind the keyboard.
  const isKeyboardVisible = useKeyboardState(keyboard => keyboard.isVisible);
  const { isDirty, isSubmitting } = formState;

  const saveProfile = handleSubmit(async userUpdate => {
    const { data } = await updateMe({ userUpdate });
    if (data) {
      onSaved?.();
    }
  });

  return (
    <ScrollBody
      footer={
        <Button
          label={submitLabel}
          disabled={isUploading}
          isLoading={isLoading}
          onPress={saveProfile}
        />
      }
    >
      {children}
      <View style={isKeyboardVisible && styles.hidden}>
        <AvatarPicker
          profile={{ id, ...watch() }}
          isUploading={isUploading}
          onUploadingChange={setIsUploading}
          onChange={url => setValue('avatarUrl', url, { shouldDirty: true })}
        />
      </View>
      <FormTextField
        control={control}
        name="displayName"
        rules={{
          validate: createTextValidator('Enter your name.', inputLimits.displayNameMaxLength),
        }}
        label="Your name"
        characterLimit={inputLimits.displayNameMaxLength}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <InlineError message={error && getErrorMessage(error)} />
      {hasDiscardGuard && <DiscardGuard hasChanges={isDirty && !isSubmitting} />}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  hidden: { display: 'none' },
});
