import {
  createBrowserDevice,
  mountApp,
} from '../../src/services/device/browser';
import { withDevTools } from '../withDevTools';

const { DevApp, device } = withDevTools(createBrowserDevice());
mountApp(DevApp, device);
