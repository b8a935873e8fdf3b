import { EMERGENCIES, type Emergency } from './emergency';
import { ASKS_IN_GENERAL, NOT_HAPPENING } from './harmless';
import { NOTORIOUS } from './hazards';
import { mentions, without } from './phrases';
import { ALWAYS, SIGNS, WARNINGS } from './signs';
import { plainWords } from './words';

/** The emergency that an owner's message describes, if any. It needs no network and no model. */
export function triage(message: string, dogName?: string): Emergency | null {
  const said = plainWords(message, dogName);
  const happening = NOT_HAPPENING.reduce(without, said);
  const happens = (phrases: string) => mentions(happening, phrases);

  const emergency =
    EMERGENCIES.find((kind) => SIGNS[kind].some((sign) => [sign].flat().every(happens))) ??
    EMERGENCIES.find((kind) => ALWAYS[kind] && mentions(said, ALWAYS[kind]));
  if (emergency) return emergency;
  if (happens(NOTORIOUS) && !mentions(said, ASKS_IN_GENERAL)) return 'poison';
  return WARNINGS.filter(happens).length > 1 ? 'other' : null;
}
