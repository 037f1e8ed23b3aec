import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useAndroidBackButton } from '../../hooks/useAndroidBackButton';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenLink } from '../../hooks/useOpenLink';
import { openSystemLink } from '../../services/open-system-link';
import { getLinkTarget, getNavigationTarget } from '../../utils/link-policy';
import { Banner } from '../ui/Banner';
import { EmptyState } from '../ui/EmptyState';
import { SCREEN_PADDING } from '../ui/layout';
import { BrowserHeader } from './BrowserHeader';
import { BrowserToolbar } from './BrowserToolbar';

// Every address must reach `handleRequest`. The library's own fallback asks `canOpenURL`, which
// refuses the scheme of any app that the manifest does not list.
const ORIGIN_WHITELIST = ['*'];

const createPage = (url) => ({ source: { uri: url }, url, progress: 0, canGoBack: false });

/**
 * The in-app browser. A page gets no header, script or message channel from the app. An address
 * that starts with `returnUrl` is not loaded but passed to `onReturn`.
 */
export function BrowserView({ url: initialUrl, title, returnUrl, onReturn, onClose }) {
  const { t } = useTranslation();
  const { WebView, trustedOrigins } = useServices().inAppBrowser;
  const isOnline = useIsOnline();
  const openLink = useOpenLink();
  const webViewRef = useRef(null);
  const [page, setPage] = useState(createPage(initialUrl));
  // A page that has loaded stays through a loss of connection, with what was typed into it.
  const isPageShown = !page.hasFailed && (isOnline || page.hasLoaded);
  const { host } = new URL(page.url);

  const updatePage = (changes) => setPage((previous) => ({ ...previous, ...changes }));
  const handleFailure = () => updatePage({ hasFailed: true, canGoBack: false });
  const isReturnUrl = (url) => Boolean(returnUrl) && url.startsWith(returnUrl);
  const navigateBack = () => webViewRef.current?.goBack();
  const reloadPage = () =>
    isPageShown ? webViewRef.current.reload() : setPage(createPage(page.url));
  useAndroidBackButton(page.canGoBack ? navigateBack : onClose, true);

  function handleRequest(request) {
    if (isReturnUrl(request.url)) {
      onReturn(request.url);
      return false;
    }
    const target = getNavigationTarget(request, trustedOrigins);
    if (target === 'system') openLink(request.url);
    return target === 'browser';
  }

  // Android does not ask `handleRequest` about a POST, and goes on if the answer takes 250 ms.
  function handleNavigation({ url, canGoBack }) {
    if (isReturnUrl(url)) onReturn(url);
    else if (getLinkTarget(url, trustedOrigins) === 'browser') updatePage({ url, canGoBack });
  }

  function handleProgress({ nativeEvent: { progress } }) {
    updatePage(progress === 1 ? { progress, hasLoaded: true } : { progress });
  }

  return (
    <View role="main" className="flex-1 bg-background">
      <BrowserHeader
        title={title}
        host={host}
        progress={isPageShown ? page.progress : 1}
        onClose={onClose}
      />
      {isPageShown && !isOnline && (
        <View className="p-2">
          <Banner icon="cloud-offline" message={t('browser.offline.title')} />
        </View>
      )}
      {isPageShown ? (
        <KeyboardAvoidingView
          behavior="padding"
          enabled={Platform.OS === 'android'}
          style={{ flex: 1 }}
        >
          <WebView
            ref={webViewRef}
            accessibilityLabel={title ?? host}
            source={page.source}
            originWhitelist={ORIGIN_WHITELIST}
            // A pop-up opens in this view, where its address is checked and shown.
            setSupportMultipleWindows={false}
            onShouldStartLoadWithRequest={handleRequest}
            onNavigationStateChange={handleNavigation}
            onLoadProgress={handleProgress}
            onError={handleFailure}
            onRenderProcessGone={handleFailure}
            onContentProcessDidTerminate={handleFailure}
          />
        </KeyboardAvoidingView>
      ) : (
        <ScrollView contentContainerStyle={{ padding: SCREEN_PADDING }}>
          <EmptyState
            icon="cloud-offline"
            tone="warning"
            {...t(isOnline ? 'browser.failed' : 'browser.offline', { returnObjects: true })}
            action={isOnline && { label: t('common.retry'), onPress: reloadPage }}
          />
        </ScrollView>
      )}
      <BrowserToolbar
        canGoBack={page.canGoBack}
        onBack={navigateBack}
        onReload={reloadPage}
        onOpenExternally={() => openSystemLink(page.url)}
      />
    </View>
  );
}
