export { SIZES } from './chromium';
export { takeFaults } from './faults';
export * from './helpers';
export * from './stage';
