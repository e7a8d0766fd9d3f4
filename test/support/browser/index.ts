export { SIZES } from './chromium';
export * from './helpers';
export * from './stage';
