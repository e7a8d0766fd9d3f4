import './withoutEval';

export { createBrowserDevice } from './createBrowserDevice';
export { mountApp } from './page/mountApp';
