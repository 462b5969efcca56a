export * from './colors';
export * from './fonts';
export * from './gradients';
export * from './radii';
export * from './shadows';
export * from './spacing';
export * from './typography';
