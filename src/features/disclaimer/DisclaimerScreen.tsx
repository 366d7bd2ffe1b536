import { CURRENT_DISCLAIMER_VERSION, hasAcceptedDisclaimer } from '@core/accounts/user';
import { Button } from '@ui/components/Button';
import { ButtonRow } from '@ui/components/ButtonRow';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { ScrollScreen } from '../common/Screen';
import { useServices } from '../common/services';
import { useAsyncAction } from '../common/useAsyncAction';
import { SignOutButton } from '../settings/SignOutButton';
import { DisclaimerText } from './DisclaimerText';

export function DisclaimerScreen(): ReactNode {
  const { account } = useServices();
  const isAccepted = useStore(account, hasAcceptedDisclaimer);
  const [acceptDisclaimer, isLoading] = useAsyncAction(() =>
    account.updateAccount({ disclaimerVersion: CURRENT_DISCLAIMER_VERSION }),
  );
  const actions = (
    <ButtonRow>
      <SignOutButton />
      <Button label="Accept" isLoading={isLoading} onPress={acceptDisclaimer} />
    </ButtonRow>
  );
  return (
    <ScrollScreen
      kind={isAccepted ? 'pushed' : 'gate'}
      title="Safety disclaimer"
      footer={!isAccepted && actions}
    >
      <DisclaimerText />
    </ScrollScreen>
  );
}
