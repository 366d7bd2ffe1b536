import { Button } from '@ui/components/Button';
import { HoldButton } from '@ui/components/HoldButton';
import { Sheet } from '@ui/components/Sheet';
import type { Tone } from '@ui/tokens';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { useAsyncAction } from './useAsyncAction';

export interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  tone?: Tone;
  requiresHold?: boolean;
  /** The sheet is dismissed when this resolves. A rejection shows a toast and keeps it open. */
  onConfirm: () => Promise<unknown> | void;
  onDismiss: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  dismissLabel = 'Cancel',
  tone = 'danger',
  requiresHold = false,
  onConfirm,
  onDismiss,
  children,
}: ConfirmSheetProps): ReactNode {
  const [confirmAction, isLoading] = useAsyncAction(async () => {
    await onConfirm();
    onDismiss();
  });
  return (
    <Sheet
      title={title}
      onDismiss={onDismiss}
      footer={
        <>
          {requiresHold ? (
            <HoldButton label={confirmLabel} onHold={confirmAction} />
          ) : (
            <Button
              label={confirmLabel}
              tone={tone}
              isLoading={isLoading}
              onPress={confirmAction}
            />
          )}
          <Button label={dismissLabel} variant="outlined" tone="neutral" onPress={onDismiss} />
        </>
      }
    >
      <Text variant="bodyLarge">{message}</Text>
      {children}
    </Sheet>
  );
}
