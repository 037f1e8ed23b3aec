import { WebView } from 'react-native-webview';

/** `trustedOrigins` are the origins that may load without HTTPS. */
export const createInAppBrowser = () => ({ WebView, trustedOrigins: [] });
