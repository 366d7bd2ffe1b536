import type { Units } from '@core/geo/units';
import { isOffline } from '@state/connectionStore';
import type { AppServices } from '@state/createAppServices';
import type { UserServices } from '@state/createUserServices';
import { createContext, use, useState } from 'react';
import { useStore } from 'zustand';

export const ServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(ServicesContext);
  if (!services) throw new Error('useAppServices requires an AppRoot ancestor');
  return services;
}

/** Returns the services of the user who was signed in when the component mounted. */
export function useServices(): UserServices {
  const { session } = useAppServices();
  // The value is kept, because a component can render once more while sign-out unmounts it.
  const [userServices] = useState(() => session.getState().userServices);
  if (!userServices) throw new Error('useServices requires a signed-in user');
  return userServices;
}

export function useUnits(): Units {
  return useStore(useServices().account, (user) => user.units);
}

export function useIsOffline(): boolean {
  return useStore(useAppServices().connection, isOffline);
}
