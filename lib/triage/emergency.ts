/** Each has its own first step on the vet banner. `other` is also what the model raises. */
export const EMERGENCIES = [
  'poison',
  'swallowed',
  'bloat',
  'heat',
  'seizure',
  'bite',
  'breathing',
  'birth',
  'eye',
  'injury',
  'bleeding',
  'collapse',
  'sickness',
  'urine',
  'other',
] as const;
export type Emergency = (typeof EMERGENCIES)[number];
