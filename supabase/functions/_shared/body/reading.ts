import type { Observation } from '../contracts/body.ts';
import type { Anatomy } from '../contracts/dog.ts';
import type { Findings, Flags, Role } from '../contracts/evidence.ts';
import { CLEAR_CONFIDENCE, type Situation } from '../contracts/result.ts';
import { settleAnatomy } from './anatomy.ts';
import { type Evidence, gatherEvidence, pull, roleOf } from './evidence.ts';
import { raiseFlags } from './flags.ts';
import { observe } from './observation.ts';
import { chooseTip, vetFirst } from './tips.ts';
import { chooseMood, rateConfidence } from './verdict.ts';
import type { Mood, Obstacle } from './vocabulary.ts';
import { describeCue, explainMood, OBSTACLE_WORDS } from './wording.ts';

export interface Reading {
  category: Mood | null;
  /** Set exactly when there is no category. */
  obstacle: Obstacle | null;
  confidence: number;
  explanation: string;
  tip: string;
  cues: Findings;
  flags: Flags;
  anatomy: Anatomy;
  observation: Observation;
}

interface Context extends Anatomy {
  name?: string;
  situation?: Situation | null;
}

function findObstacle({ subject, photo, state }: Observation): Obstacle | null {
  // In a photo that is too dark, "no dog" would be the wrong advice.
  if (subject === 'several_dogs' || (subject === 'no_dog' && photo !== 'dark')) return subject;
  if (photo !== 'good') return photo;
  return state === 'asleep' ? state : null;
}

function listFindings(evidence: Evidence[], mood: Mood | null): Findings {
  const entries = evidence.map((cue) => {
    const { label, looksLike } = describeCue(cue);
    return [
      cue.part,
      { value: cue.value, clear: cue.clear, role: roleOf(cue, mood), note: `${label}: ${looksLike}` },
    ];
  });
  return Object.fromEntries(entries);
}

/** Turns what was seen into a reading. The function and the phone both call this. */
export function readBody(seen: Observation | { subject: 'no_dog' }, context: Context = {}): Reading {
  const observation: Observation = { ...observe({}), ...seen };
  const anatomy = settleAnatomy(observation, context);
  const evidence = gatherEvidence(observation, anatomy);
  const flags = raiseFlags(evidence, observation.concern);
  const inTheWay = findObstacle(observation);
  const mood = inTheWay ? null : chooseMood(evidence, observation.impression);
  const common = { cues: listFindings(evidence, mood), flags, anatomy, observation };

  if (!mood) {
    const obstacle = inTheWay ?? 'too_little';
    const { explanation, tip } = OBSTACLE_WORDS[obstacle];
    return {
      category: null,
      obstacle,
      confidence: 0,
      explanation,
      tip: flags.seeVet ? vetFirst(context) : tip,
      ...common,
    };
  }

  const force = (cue: Evidence) => Math.abs(pull(cue, mood)) + 3 * (cue.meaning.warning ?? 0);
  const withRole = (role: Role) =>
    evidence.filter((cue) => roleOf(cue, mood) === role).sort((a, b) => force(b) - force(a));
  const supporting = withRole('supports');
  const confidence = rateConfidence(evidence, mood, observation.impression);
  return {
    category: mood,
    obstacle: null,
    confidence,
    explanation: explainMood(mood, supporting, withRole('against'), confidence >= CLEAR_CONFIDENCE),
    tip: flags.seeVet
      ? vetFirst(context)
      : chooseTip({ ...context, mood, strongest: supporting[0], giveSpace: flags.giveSpace }),
    ...common,
  };
}
