import { registerRootComponent } from 'expo';
import { App } from './src/App';
import { keepShellOffline } from './src/platform/offline-shell';
// Other modules run on first use. These must be ready before the first announcement or slide.
import './src/platform/announce';
import './src/ui/motion';

registerRootComponent(App);
keepShellOffline();
