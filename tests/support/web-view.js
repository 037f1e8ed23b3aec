import { act, screen } from '@testing-library/react-native';

/** Asks the open web view's owner, as the native view does, whether `url` may load. */
export async function requestNavigation(url) {
  const { props } = await screen.findByTestId('web-view');
  return act(async () => props.onShouldStartLoadWithRequest({ url }));
}
