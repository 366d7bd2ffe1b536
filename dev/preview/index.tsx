import '@expo/metro-runtime';

import { AppRoot } from '@features/app/AppRoot';
import { createAppServices } from '@state/createAppServices';
import { registerRootComponent } from 'expo';

import { createPreviewAdapters } from './previewAdapters';
import { WebDateTimePicker } from './WebDateTimePicker';
import { WebMapImages, WebMapOverlay } from './WebMapOverlay';
import { WebMapSurface } from './WebMapSurface';

const adapters = createPreviewAdapters(process.env.EXPO_PUBLIC_API_URL || window.location.origin);
const services = createAppServices(adapters);
const routes = require.context('../../app');
const components = {
  MapSurface: WebMapSurface,
  MapOverlay: WebMapOverlay,
  MapImages: WebMapImages,
  DateTimePicker: WebDateTimePicker,
};

adapters.startSimulation(services.backgroundTasks);
// For the browser's console, for example `phone.device.setNetworkConnected(false)`.
Object.assign(window, { phone: adapters });
registerRootComponent(() => (
  <AppRoot services={services} components={components} routes={routes} />
));
