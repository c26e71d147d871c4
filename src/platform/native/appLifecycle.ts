import { AppState } from 'react-native';
import BootSplash from 'react-native-bootsplash';

import type { AppLifecycle } from '../AppLifecycle';

export const appLifecycle: AppLifecycle = {
  hideSplashScreen() {
    void BootSplash.hide({ fade: true });
  },

  subscribeToForeground(listener) {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') {
        listener();
      }
    });
    return () => subscription.remove();
  },
};
