export const EXAMPLE_OPERATOR = { name: 'Example Health Ltd', email: 'privacy@example.com' };
