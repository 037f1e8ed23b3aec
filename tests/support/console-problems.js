import { format } from 'node:util';

// Only development builds log these, from inside moti, react-native-modal and LegendList.
const IGNORED_MESSAGE =
  /^(SafeAreaView|InteractionManager) has been deprecated|^\[legend-list\] No unused container/;

/** Fails the test unless this list is empty at its end. Splice out the messages that it expects. */
export const consoleProblems = [];

for (const level of ['error', 'warn']) {
  console[level] = (...values) => {
    const message = format(...values);
    if (!IGNORED_MESSAGE.test(message)) consoleProblems.push(message);
  };
}
afterEach(() => expect(consoleProblems.splice(0)).toEqual([]));
