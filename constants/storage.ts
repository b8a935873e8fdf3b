/** Names the database file and prefixes every AsyncStorage key. */
export const STORAGE_NAME = 'pawlance';
