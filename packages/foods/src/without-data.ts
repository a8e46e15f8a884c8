// For the app, which reads the data from a file so that it stays out of the bytecode.
export * from './describe-portion';
export * from './food';
export * from './food-catalogue';
export * from './food-data';
