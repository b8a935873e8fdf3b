/** What each unit setting can be. Records are stored in metric whichever is chosen. */
export const UNITS = { distanceUnit: ['km', 'mi'], weightUnit: ['kg', 'lb'] } as const;
