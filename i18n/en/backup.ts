export const backup = { title: 'Your data' };

export const backupFailures = {};
