import { Button } from '@ui/components/Button';
import type { IconName } from '@ui/components/Icon';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet, type ConfirmSheetProps } from './ConfirmSheet';

interface ConfirmButtonProps extends Omit<ConfirmSheetProps, 'onDismiss'> {
  label: string;
  icon?: IconName;
}

/** A button whose action runs only after a confirmation. */
export function ConfirmButton({
  label,
  icon,
  tone = 'danger',
  ...sheetProps
}: ConfirmButtonProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={label}
        icon={icon}
        tone={tone}
        variant="outlined"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet {...sheetProps} tone={tone} onDismiss={() => setIsConfirming(false)} />
      )}
    </>
  );
}
