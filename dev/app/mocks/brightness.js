const setRaised = async (isRaised) =>
  void document.documentElement.toggleAttribute('data-brightness-raised', isRaised);

/** Shows the state as an attribute of the `html` element. */
export const createMockBrightness = () => ({
  raiseBrightness: () => setRaised(true),
  restoreBrightness: () => setRaised(false),
});
