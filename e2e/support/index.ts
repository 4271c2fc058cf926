export * from './device';
export * from './scenarios';
export * from './screens';
export * from './server';
export * from './test';
