import { format } from 'node:util';

// Only React Native's development build logs these, about moti and react-native-modal.
const IGNORED_MESSAGE = /^(SafeAreaView|InteractionManager) has been deprecated/;

/** Fails the test unless this list is empty at its end. Splice out the messages that it expects. */
export const consoleProblems = [];

for (const level of ['error', 'warn']) {
  console[level] = (...values) => {
    const message = format(...values);
    if (!IGNORED_MESSAGE.test(message)) consoleProblems.push(message);
  };
}
afterEach(() => expect(consoleProblems.splice(0)).toEqual([]));
