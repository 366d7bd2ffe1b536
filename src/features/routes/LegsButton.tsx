import type { RoutePoint } from '@core/routes/route';
import { Button } from '@ui/components/Button';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { useUnits } from '../common/services';
import { LegsSheet } from './LegsSheet';

interface LegsButtonProps {
  points: readonly RoutePoint[];
  disabled: boolean;
}

export function LegsButton({ points, disabled }: LegsButtonProps): ReactNode {
  const units = useUnits();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Button label="Legs" variant="outlined" disabled={disabled} onPress={openSheet} />
      {isOpen && <LegsSheet points={points} units={units} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
