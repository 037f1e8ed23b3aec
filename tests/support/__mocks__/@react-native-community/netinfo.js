import { network } from '../../network';

function getState() {
  const { connectionType } = network.getState();
  return { type: connectionType, isConnected: connectionType !== 'none' };
}

export default {
  configure: jest.fn(),
  fetch: async () => getState(),
  refresh: async () => getState(),
  addEventListener: (listener) => network.subscribe(() => listener(getState())),
};
