import { registerRootComponent } from 'expo';

import App from './App';
import { registerOverlay } from './platform/phone/share/registerOverlay';

registerRootComponent(App);
registerOverlay();
