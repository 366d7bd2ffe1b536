import { Images } from '@maplibre/maplibre-react-native';
import type { PlatformComponents } from '@ui/platformComponents';

import { NativeMapOverlay } from './map/NativeMapOverlay';
import { NativeMapSurface } from './map/NativeMapSurface';
import { NativeDateTimePicker } from './NativeDateTimePicker';

export const deviceComponents: PlatformComponents = {
  MapSurface: NativeMapSurface,
  MapOverlay: NativeMapOverlay,
  MapImages: Images,
  DateTimePicker: NativeDateTimePicker,
};
