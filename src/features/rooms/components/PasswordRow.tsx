import KeyRound from 'lucide-react-native/icons/key-round';
import { useState } from 'react';
import { type Control, useController, useForm } from 'react-hook-form';

import type { NewRoom } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';
import { Sheet } from '../../../components/Sheet';
import { PasswordField } from './PasswordField';

interface Props {
  control: Control<NewRoom>;
  hasSavedPassword: boolean;
}

/** As in the API, `undefined` keeps the saved password and `null` removes it. */
export function PasswordRow({ control, hasSavedPassword }: Props) {
  const { field } = useController({ control, name: 'password' });
  const draft = useForm({ defaultValues: { password: '' } });
  const [isOpen, setIsOpen] = useState(false);
  const hasPassword = field.value === undefined ? hasSavedPassword : field.value !== null;

  function setPassword(password: string | null) {
    field.onChange(password);
    setIsOpen(false);
  }
  const submitDraft = draft.handleSubmit(({ password }) => setPassword(password));

  return (
    <>
      <ListRow
        icon={KeyRound}
        title="Password"
        value={hasPassword ? 'On' : 'Off'}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title="Password"
        message="People need it to join, even with an invite."
      >
        <PasswordField control={draft.control} onSubmit={submitDraft} />
        <Button label={hasPassword ? 'Change password' : 'Set password'} onPress={submitDraft} />
        {hasPassword && (
          <Button label="Turn off password" variant="secondary" onPress={() => setPassword(null)} />
        )}
      </Sheet>
    </>
  );
}
