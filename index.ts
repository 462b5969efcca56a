import { registerRootComponent } from 'expo';
import { createApp } from './src/createApp';
import { routes } from './src/routes';
import { deviceServices } from './src/services/device';

registerRootComponent(createApp(deviceServices, routes));
