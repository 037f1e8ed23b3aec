import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit.js';

const TESTING_MODULE_NAMES = ['test-backend', 'events', 'orders', 'places', 'reports', 'surveys'];

let canvasKitPromise;

/** Passes in what cannot load inside Jest's module sandbox: the backend, Node's fetch and CanvasKit. */
export default class NativeTestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const modules = await Promise.all(
      TESTING_MODULE_NAMES.map((name) => import(`@kapualj/dev/testing/${name}`)),
    );
    canvasKitPromise ??= initCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
    this.global.testHost = Object.assign({ fetch }, ...modules);
  }
}
