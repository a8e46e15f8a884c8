export * from './accounts';
export * from './cycle';
export * from './entitlements';
export * from './logs';
export * from './meals';
export * from './profiles';
export * from './sync';
