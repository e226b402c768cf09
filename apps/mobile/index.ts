import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from './src/app/App';
import { createNativePlatform } from './src/platform/native/create-native-platform';

const platform = createNativePlatform();

registerRootComponent(() => createElement(App, { platform }));
