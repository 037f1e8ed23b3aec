import ReactNativeEnvironment from '@react-native/jest-preset/jest/react-native-env.js';
import initCanvasKit from 'canvaskit-wasm/bin/full/canvaskit.js';

let canvasKitPromise;

/** Passes in what cannot load inside Jest's module sandbox: the backend, Node's fetch and CanvasKit. */
export default class NativeTestEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    const { startTestBackend } = await import('@kapualj/dev/testing/test-backend');
    canvasKitPromise ??= initCanvasKit();
    this.global.CanvasKit = await canvasKitPromise;
    this.global.testHost = { startTestBackend, fetch, FormData };
  }
}
