// Stand-ins for native views and services. All of core is real in the interface tests.
import { configure } from '@testing-library/react-native';

jest.mock('../platform/connect', () => ({ connect: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn(async () => ({})) }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-image', () => ({ Image: 'ImageView' }));
jest.mock('react-native-pdf', () => 'PdfView');
jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer: (source) => ({ source, pause() {}, addListener: () => ({ remove() {} }) }),
}));

configure({ asyncUtilTimeout: 5_000 });
