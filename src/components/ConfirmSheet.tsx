import type { PropsWithChildren, ReactElement } from 'react';

import { Button } from './Button';
import { Sheet } from './Sheet';

interface ConfirmSheetProps extends PropsWithChildren {
  readonly title: string;
  readonly message: string;
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly isConfirmDisabled?: boolean;
  readonly onConfirm: () => void;
  readonly onCancel: () => void;
}

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isConfirmDisabled,
  onConfirm,
  onCancel,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      message={message}
      onDismiss={onCancel}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant="destructive"
            isDisabled={isConfirmDisabled}
            onPress={onConfirm}
          />
          <Button label={cancelLabel} variant="outline" onPress={onCancel} />
        </>
      }
    >
      {children}
    </Sheet>
  );
}
