import './global.css';

import { registerRootComponent } from 'expo';

import { createDevApp } from './browser/create-dev-app';
import { readDevConfig } from './browser/dev-config';

const { DevApp, devTools } = createDevApp(readDevConfig());

globalThis.vitrineDev = devTools;
registerRootComponent(DevApp);
