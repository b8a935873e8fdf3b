import type { Impression } from '../contracts/body.ts';
import { type Evidence, pull, roleOf, total } from './evidence.ts';
import type { Mood, Part } from './vocabulary.ts';

/** Ties go to the mood that it is safest to be wrong about. */
const CAUTIOUS_FIRST = ['anxious', 'alert', 'curious', 'happy'] as const;
/** The lead by which the cues overrule the impression. */
const OVERRULING_LEAD = 5;
const CEILING = 0.95;
const DOUBTFUL = 0.35;
const SHARE_OF_PICTURE: Record<Part, number> = {
  ears: 0.17,
  tail: 0.2,
  posture: 0.2,
  eyes: 0.17,
  mouth: 0.16,
  head: 0.07,
  hackles: 0.03,
};

const score = (evidence: Evidence[], mood: Mood) => total(evidence, (cue) => pull(cue, mood));

const leader = (evidence: Evidence[], moods: readonly Mood[]) =>
  moods.reduce((best, mood) => (score(evidence, mood) > score(evidence, best) ? mood : best));

/** The impression leads, and the cues check it. Null when there is nothing to go on. */
export function chooseMood(evidence: Evidence[], impression?: Impression): Mood | null {
  const vetoed = evidence.some((cue) => cue.meaning.veto);
  const lead = leader(evidence, vetoed ? ['anxious', 'alert'] : CAUTIOUS_FIRST);
  if (!impression) return vetoed || score(evidence, lead) > 0 ? lead : null;
  if (vetoed && impression.mood === 'happy') return lead;
  // Calm-looking cues never talk an uneasy impression into Happy.
  const overruled =
    lead !== 'happy' && score(evidence, lead) - score(evidence, impression.mood) >= OVERRULING_LEAD;
  return overruled ? lead : impression.mood;
}

/** Happy needs more than an open mouth, and must outweigh every sign of tension. */
function happyHolds(evidence: Evidence[]): boolean {
  const beyondMouth = evidence.some((cue) => cue.part !== 'mouth' && pull(cue, 'happy') > 0);
  return beyondMouth && leader(evidence, ['anxious', 'alert', 'happy']) === 'happy';
}

export function rateConfidence(evidence: Evidence[], mood: Mood, impression?: Impression): number {
  const strengthOf = (role: string) =>
    total(evidence, (cue) => (roleOf(cue, mood) === role ? cue.strength : 0));
  const rival = leader(
    evidence,
    CAUTIOUS_FIRST.filter((other) => other !== mood),
  );
  const lead = Math.max(0, score(evidence, mood) - score(evidence, rival));

  const fromCues = 0.45 + 0.6 * (lead / (lead + 3));
  const belief = !impression
    ? fromCues
    : impression.mood === mood
      ? 0.33 + 0.0065 * impression.confidence
      : 0.8 * fromCues;
  const coverage = total(evidence, (cue) => cue.sight * SHARE_OF_PICTURE[cue.part]);
  const agreement = strengthOf('supports') / (strengthOf('supports') + strengthOf('against') + 0.25);
  // A still dog with a closed mouth may be content, bored or unwell.
  const merelyCalm = mood === 'happy' && !evidence.some((cue) => cue.meaning.joy);
  const confidence = belief * (0.65 + 0.35 * coverage) * (0.7 + 0.3 * agreement) * (merelyCalm ? 0.57 : 1);

  const thin = evidence.filter((cue) => cue.strength > 0).length < 2;
  const doubtful = thin || (mood === 'happy' && !happyHolds(evidence));
  return Math.round(100 * Math.min(confidence, doubtful ? DOUBTFUL : CEILING)) / 100;
}
