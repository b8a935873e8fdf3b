export const STORAGE_NAME = 'pawlance-demo';
