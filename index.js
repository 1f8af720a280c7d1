import { AppRegistry, I18nManager } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import { Gradient } from './src/services/native/Gradient';
import { createNativeServices } from './src/services/native/nativeServices';
import { Pager } from './src/services/native/Pager';

// A right-to-left layout would mirror equations and number sequences.
I18nManager.allowRTL(false);

// babel.config.js replaces the expression with the key, or with null in a debug build without one.
const services = createNativeServices(process.env.OFFER_CODE_KEY);
const views = { Pager, Gradient };

function PhoneApp() {
  return <App services={services} views={views} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
