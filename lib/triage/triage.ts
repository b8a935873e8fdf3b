import { EMERGENCIES, type Emergency } from './emergency';
import { DENIALS, NOT_HAPPENING } from './harmless';
import { mentions, without } from './phrases';
import { ALWAYS, SIGNS } from './signs';
import { plainWords } from './words';

/** The emergency that an owner's message describes, if any. It needs no network and no model. */
export function triage(message: string, dogName?: string): Emergency | null {
  const said = without(plainWords(message, dogName), DENIALS);
  const happening = NOT_HAPPENING.reduce(without, said);

  const shows = (kind: Emergency) =>
    SIGNS[kind].some((sign) => [sign].flat().every((phrases) => mentions(happening, phrases)));
  const names = (kind: Emergency) => ALWAYS[kind] !== undefined && mentions(said, ALWAYS[kind]);
  return EMERGENCIES.find(shows) ?? EMERGENCIES.find(names) ?? null;
}
