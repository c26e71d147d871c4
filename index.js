// Must be first: it installs crypto.getRandomValues, which uuid and the encryption key need.
import 'react-native-get-random-values';

import { AppRegistry, Image } from 'react-native';

import appConfig from './app.json';
import { App } from './src/App';
import { getDebugApiUrl, getReleaseApiUrl } from './src/platform/native/apiUrl';
import { createNativePlatform } from './src/platform/native/createNativePlatform';

// Metro serves the assets of a debug build, so an asset's address contains Metro's host.
const apiUrl = __DEV__
  ? getDebugApiUrl(Image.resolveAssetSource(require('./src/assets/logo.svg')).uri)
  : getReleaseApiUrl(appConfig.apiUrl);
const platform = createNativePlatform();

function Root() {
  return <App platform={platform} apiUrl={apiUrl} />;
}

AppRegistry.registerComponent(appConfig.name, () => Root);
