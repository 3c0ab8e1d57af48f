import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from './src/App';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = createNativeServices();

registerRootComponent(() => createElement(App, { services }));
