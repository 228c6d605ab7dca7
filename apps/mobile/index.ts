import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { keepShellOffline } from './src/platform/offline-shell';

registerRootComponent(App);
keepShellOffline();
