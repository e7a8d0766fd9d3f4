import { createBrowserDevice, mountApp } from './src/services/device/browser';
import { App } from './src/app/App';

mountApp(App, createBrowserDevice());
