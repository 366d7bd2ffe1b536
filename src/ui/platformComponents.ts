import { createContext, use, type ComponentType } from 'react';

import type { MapImagesProps, MapOverlayProps, MapSurfaceProps } from './map/mapProps';

/** The picker is open while it is mounted. */
export interface DateTimePickerProps {
  title: string;
  initialValue: Date;
  onConfirm: (value: Date) => void;
  onDismiss: () => void;
}

/** The components with native code. An entry point passes them to `AppRoot`. */
export interface PlatformComponents {
  MapSurface: ComponentType<MapSurfaceProps>;
  MapOverlay: ComponentType<MapOverlayProps>;
  MapImages: ComponentType<MapImagesProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const PlatformComponentsContext = createContext<PlatformComponents | null>(null);

export function usePlatformComponents(): PlatformComponents {
  const components = use(PlatformComponentsContext);
  if (!components) throw new Error('usePlatformComponents requires an AppRoot ancestor');
  return components;
}
