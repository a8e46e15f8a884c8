export * from './invite-code';
export * from './partner-link';
export * from './shared-data';
