import { AppRegistry } from 'react-native';

import { ExtensionSheet } from './platform/phone/share/ExtensionSheet';

AppRegistry.registerComponent('shareExtension', () => ExtensionSheet);
