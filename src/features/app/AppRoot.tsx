import type { AppServices } from '@state/createAppServices';
import { PlatformComponentsContext, type PlatformComponents } from '@ui/platformComponents';
import { ExpoRoot } from 'expo-router';
import { useEffect, type ComponentProps, type ReactNode } from 'react';

import { ServicesContext } from '../common/services';
import { subscribeToFollowLinks } from './followLinks';

interface AppRootProps {
  services: AppServices;
  components: PlatformComponents;
  /** The require context of the `app` directory. */
  routes: ComponentProps<typeof ExpoRoot>['context'];
}

export function AppRoot({ services, components, routes }: AppRootProps): ReactNode {
  useEffect(() => services.start(), [services]);
  useEffect(() => subscribeToFollowLinks(services), [services]);
  return (
    <ServicesContext value={services}>
      <PlatformComponentsContext value={components}>
        <ExpoRoot context={routes} />
      </PlatformComponentsContext>
    </ServicesContext>
  );
}
