export const init = jest.fn();
// A reported exception fails the test, as any console error does.
export const captureException = jest.fn((error) => console.error(error));
