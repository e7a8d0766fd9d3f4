// What debug builds load in place of index.js.
import 'expo';
import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { createServices } from '../src/services/createServices';
import { shareWithBackgroundSync } from '../src/services/device/phone/backgroundSync';
import { createPhoneDevice } from '../src/services/device/phone/createPhoneDevice';
import { withDevTools } from './withDevTools';

const { device, DevApp } = withDevTools(createPhoneDevice());
const startServices = shareWithBackgroundSync(() => createServices(device));

function PhoneDevApp() {
  return <DevApp device={device} startServices={startServices} />;
}

AppRegistry.registerComponent(name, () => PhoneDevApp);
