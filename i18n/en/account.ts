export const account = { title: 'Sign in' };

export const accountFailures = {};
