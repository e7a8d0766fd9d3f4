export * from './lettering';
export * from './metrics';
export * from './paints';
export * from './palette';
export * from './surfaces';
