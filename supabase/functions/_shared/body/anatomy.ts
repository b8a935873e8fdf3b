import type { Observation } from '../contracts/body.ts';
import type { Anatomy } from '../contracts/dog.ts';
import type { Cue } from './vocabulary.ts';

/** The owner's profile outranks the model's guess. */
export function settleAnatomy({ earShape, tailShape }: Observation, profile: Anatomy): Anatomy {
  return {
    earShape: profile.earShape ?? (earShape === 'unknown' ? null : earShape),
    tailShape: profile.tailShape ?? (tailShape === 'unknown' ? null : tailShape),
  };
}

/** How much of its usual meaning a cue has on this dog, from 0 to 1. */
export function expressiveness({ part, value }: Cue, { earShape, tailShape }: Anatomy): number {
  if (part === 'ears') {
    if (earShape === 'cropped') return value === 'pricked' || value === 'forward' ? 0 : 0.5;
    if (earShape === 'drop') return 0.6;
    if (earShape === 'semi_erect') return 0.8;
  }
  if (part === 'tail') {
    if (tailShape === 'docked') return value === 'tucked' ? 0 : 0.5;
    if (tailShape === 'curled' && (value === 'high' || value === 'raised_loose')) return 0;
    if (tailShape === 'low_set' && value === 'low') return 0;
  }
  return 1;
}
