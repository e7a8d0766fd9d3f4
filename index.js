// First, because it adds the URL, TextDecoder and structuredClone that Hermes lacks.
import 'expo';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/app/App';
import { createServices } from './src/services/createServices';
import { shareWithBackgroundSync } from './src/services/device/phone/backgroundSync';
import { createPhoneDevice } from './src/services/device/phone/createPhoneDevice';

const device = createPhoneDevice();
const startServices = shareWithBackgroundSync(() => createServices(device));

function PhoneApp() {
  return <App device={device} startServices={startServices} />;
}

AppRegistry.registerComponent(name, () => PhoneApp);
