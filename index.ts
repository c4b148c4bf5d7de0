import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createServices } from '@/createServices';

void preventAutoHideAsync();
const services = createServices();
registerRootComponent(() => createElement(App, { services }));
