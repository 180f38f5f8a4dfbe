import type { PropsWithChildren } from 'react';

import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { useSheetSelection } from './useSheetSelection';

interface Props extends SheetProps {
  title: string;
  confirmLabel: string;
  cancelLabel?: string;
  confirmVariant?: 'danger' | 'primary';
  /** Runs after the sheet has closed. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  confirmLabel,
  cancelLabel = 'Cancel',
  confirmVariant = 'danger',
  onConfirm,
  children,
  ...props
}: PropsWithChildren<Props>) {
  const { selectAction, sheetProps } = useSheetSelection(props);
  return (
    <Sheet {...props} {...sheetProps}>
      {children}
      <Button
        label={confirmLabel}
        variant={confirmVariant}
        onPress={() => selectAction(onConfirm)}
      />
      <Button label={cancelLabel} variant="secondary" onPress={() => selectAction()} />
    </Sheet>
  );
}
