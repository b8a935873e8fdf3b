import { readBody } from '@shared/body/reading';
import type { Observation } from '@shared/contracts/body';

export function probe(observation: Observation) {
  const { category, confidence, flags } = readBody(observation);
  return { mood: category, confidence, giveSpace: flags.giveSpace };
}
