import '@rnmapbox/maps/setup-jest';
import { NativeModules } from 'react-native';

// Both native modules export these event types, but the library's stub omits them.
Object.assign(NativeModules.RNMBXModule.EventTypes, {
  CameraChanged: 'CameraChanged',
  MapLoadingError: 'MapLoadingError',
});
