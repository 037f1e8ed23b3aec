import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** A view with the web view's props, so that a test can call its handlers. */
export function WebView({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ goBack: WebView.goBack, reload: WebView.reload }));
  return <View testID="web-view" {...props} />;
}
WebView.goBack = jest.fn();
WebView.reload = jest.fn();
