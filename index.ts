import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';
import { enableForegroundReminders } from './src/services/native/nativeReminders';

enableForegroundReminders();
const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
