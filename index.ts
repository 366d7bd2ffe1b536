import { AppRoot } from '@features/app/AppRoot';
import { defineBackgroundTasks } from '@lib/backgroundTasks';
import { deviceAdapters } from '@lib/deviceAdapters';
import { deviceComponents } from '@lib/deviceComponents';
import { createAppServices } from '@state/createAppServices';
import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

const services = createAppServices(deviceAdapters);
const routes = require.context('./app');

// The operating system can launch a task without a React tree, so this runs at module scope.
defineBackgroundTasks(services.backgroundTasks);
void preventAutoHideAsync();
registerRootComponent(() =>
  createElement(AppRoot, { services, components: deviceComponents, routes }),
);
