import { registerRootComponent } from 'expo';
import { App } from './App';
import { createNativeServices } from './src/services/native/createNativeServices';

// Created before React mounts, so that Notifee's handlers also exist in a headless start.
const services = createNativeServices();

registerRootComponent(() => <App services={services} />);
