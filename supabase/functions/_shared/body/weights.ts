// Model-labelled from published guidance on canine body language. No vet has reviewed these numbers.
import type { CueTable, Mood } from './vocabulary.ts';

export interface Meaning extends Partial<Record<Mood, number>> {
  /** Rules out Happy, even when only half seen. */
  veto?: true;
  /** Shows enjoyment, where other calm cues show only that tension is absent. */
  joy?: true;
  /** Counts towards "Give space", which shows from a total of 1. */
  warning?: number;
}

export const MEANINGS: CueTable<Meaning> = {
  ears: {
    relaxed: { happy: 1 },
    forward: { happy: 1, curious: 2, alert: 1 },
    pricked: { curious: 1, alert: 2 },
    sideways: { anxious: 1 },
    back: { happy: -1, anxious: 2 },
    flat: { happy: -2, anxious: 3, warning: 0.5 },
  },
  tail: {
    loose: { happy: 2, anxious: -1, curious: 1 },
    raised_loose: { happy: 2, anxious: -1, curious: 1, joy: true },
    hanging: {},
    level: { curious: 1, alert: 1 },
    high: { happy: -1, alert: 3 },
    low: { happy: -1, anxious: 2 },
    tucked: { anxious: 3, veto: true, warning: 0.7 },
    wrapped: {},
  },
  posture: {
    loose: { happy: 2, anxious: -2, alert: -1, joy: true },
    neutral: {},
    walking: {},
    moving: {},
    play_bow: { happy: 3, joy: true },
    resting: { happy: 1, anxious: -1, alert: -2 },
    // Rolling over is trust or appeasement; the other cues say which.
    belly_up: { happy: 1, anxious: 1, alert: -2 },
    investigating: { curious: 3 },
    forward: { curious: 1, alert: 3 },
    paw_lift: { anxious: 1, curious: 1, alert: 1 },
    crouched: { anxious: 3, veto: true, warning: 0.7 },
    lying_tense: { anxious: 2, alert: 1, veto: true, warning: 0.7 },
    rigid: { anxious: 2, alert: 2, veto: true, warning: 1 },
  },
  eyes: {
    soft: { happy: 2, anxious: -1 },
    attentive: { curious: 2, alert: 1 },
    closed: { alert: -1 },
    averted: { anxious: 1 },
    worried: { happy: -1, anxious: 2 },
    whale: { anxious: 3, veto: true, warning: 1 },
    hard: { alert: 3, veto: true, warning: 1 },
  },
  mouth: {
    open_loose: { happy: 2, alert: -1, joy: true },
    closed_soft: { curious: 1, alert: 1 },
    tight: { happy: -1, anxious: 1, alert: 1 },
    stress_pant: { happy: -2, anxious: 2 },
    lick_or_yawn: { anxious: 1 },
    barking: { happy: -1, alert: 2, warning: 0.5 },
    holding: {},
    teeth_bared: { anxious: 2, alert: 2, veto: true, warning: 2 },
  },
  head: {
    level: {},
    tilted: { curious: 3, alert: 1 },
    raised: { curious: 1, alert: 2 },
    lowered: { happy: -1, anxious: 2 },
    resting: { alert: -1 },
  },
  hackles: {
    flat: {},
    raised: { anxious: 1, alert: 2, veto: true, warning: 1 },
  },
};
