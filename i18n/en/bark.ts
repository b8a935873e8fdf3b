export const bark = { section: 'Bark' };

export const barkFailures = {};
