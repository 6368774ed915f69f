import { COLORS } from '@vitrine/core';
import { useRef } from 'react';
import { ActivityIndicator, KeyboardAvoidingView, Platform, View } from 'react-native';
import { WebView } from 'react-native-webview';

import { FILL } from '@/constants/theme';
import type { SignInViewProps } from '@/services/device-services';

/** The library opens a URL that fails `originWhitelist` in another app, so every URL passes it. */
const ALL_ORIGINS = ['*'];

function renderLoading() {
  return (
    <View className="absolute inset-0 items-center justify-center bg-paper">
      <ActivityIndicator accessibilityLabel="Loading Riot's sign-in page" color={COLORS.bronze} />
    </View>
  );
}

export function SignInWebView({ url, onNavigate, onError }: SignInViewProps) {
  const hasReachedCallback = useRef(false);

  // Any HTTPS host may load: social sign-in moves the main frame to its provider.
  function handleNavigation(targetUrl: string) {
    if (hasReachedCallback.current || !targetUrl.startsWith('https://')) return false;
    const shouldLoad = onNavigate(targetUrl);
    hasReachedCallback.current = !shouldLoad;
    return shouldLoad;
  }

  function handleLoadFailure() {
    // Refusing to load the callback can itself raise a load error.
    if (!hasReachedCallback.current) onError();
  }

  return (
    // An edge-to-edge Android window is not resized for the keyboard. WKWebView insets itself.
    <KeyboardAvoidingView behavior="padding" enabled={Platform.OS === 'android'} style={FILL}>
      <WebView
        testID="sign-in-web-view"
        source={{ uri: url }}
        originWhitelist={ALL_ORIGINS}
        setSupportMultipleWindows={false}
        startInLoadingState
        renderLoading={renderLoading}
        // Sub-frames hold the captcha. Android leaves `isTopFrame` undefined, despite its type.
        onShouldStartLoadWithRequest={(request) =>
          request.isTopFrame === false || handleNavigation(request.url)
        }
        // Android loads the URL anyway when the handler above takes more than 250 ms.
        onNavigationStateChange={(state) => handleNavigation(state.url)}
        onError={(event) => {
          // Suppresses the library's own error page.
          event.preventDefault();
          handleLoadFailure();
        }}
        onContentProcessDidTerminate={handleLoadFailure}
        onRenderProcessGone={handleLoadFailure}
      />
    </KeyboardAvoidingView>
  );
}
