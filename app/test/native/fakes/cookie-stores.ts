import { Platform } from 'react-native';

/** iOS has a store for web views and another for native requests. Android has only the first. */
export const cookieStores = {
  webView: [],
  foundation: [],

  reset() {
    this.webView = [];
    this.foundation = [];
  },
};

export const cookieManagerModule = {
  async getAsArray(url: string, useWebKit: boolean) {
    const store = Platform.OS === 'ios' && !useWebKit ? 'foundation' : 'webView';
    const { hostname } = new URL(url);
    return cookieStores[store].filter(({ domain }) =>
      `.${hostname}`.endsWith(domain.replace(/^\.?/, '.')),
    );
  },
  clearAllStores: async () => cookieStores.reset(),
};
