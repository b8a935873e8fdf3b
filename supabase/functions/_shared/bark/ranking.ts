// Low, harsh, fast barks go with a disturbance; high, tonal ones with play or being alone
// (Yin and McCowan 2004; Pongrácz et al. 2005).
import { BARK_CATEGORIES, type BarkCategory, type BarkRequest } from '../contracts/bark.ts';
import { CLEAR_CONFIDENCE, type Situation } from '../contracts/result.ts';
import { listTraits, mayBeGrowl, type Trait } from './traits.ts';

/** Published classifiers get about half of contexts right. */
export const MOST_CONFIDENCE = 0.6;

const WEIGHTS: Record<Trait | Situation, Partial<Record<BarkCategory, number>>> = {
  deep: { alert: 4, anxious: 1 },
  low: { alert: 2 },
  middle: { attention: 1, alert: 0.5, playful: 0.5 },
  high: { playful: 2, anxious: 1.5, attention: 0.5 },
  harsh: { alert: 2 },
  rough: { alert: 1, playful: 0.5 },
  clear: { playful: 1, attention: 1, anxious: 0.5 },
  pure: { anxious: 2, attention: 1 },
  long: { anxious: 3, alert: -2 },
  single: { alert: 0.5, attention: 0.5 },
  fast: { alert: 2, playful: 0.5 },
  steady: { playful: 0.5, attention: 0.5, alert: 0.5 },
  spaced: { attention: 1.5, anxious: 1 },
  visitor: { alert: 2 },
  child: { alert: 1, anxious: 1 },
  other_dog: { alert: 1, playful: 1 },
  food: { attention: 2 },
  noise: { anxious: 2, alert: 1.5 },
  alone: { anxious: 3 },
};

export interface Candidate {
  category: BarkCategory;
  /** The most that may be claimed for this category. */
  confidence: number;
}

/** The categories that this bark may be given, likeliest first. None for a sound with no voice. */
export function rankBark(bark: BarkRequest): Candidate[] {
  if (bark.pitchHz === null) return [];
  const signs = [...listTraits(bark), ...(bark.situation ? [bark.situation] : [])];
  // Hunger cannot be heard: it is a call for attention, made around food.
  const ruledOut: BarkCategory[] = [bark.situation === 'food' ? 'attention' : 'hungry'];
  // A growl taken for an invitation could get someone bitten.
  if (mayBeGrowl(bark)) ruledOut.push('playful', 'hungry', 'attention');

  const scored = BARK_CATEGORIES.filter((category) => !ruledOut.includes(category))
    .map((category) => {
      const heardAs = category === 'hungry' ? 'attention' : category;
      return { category, score: signs.reduce((sum, sign) => sum + (WEIGHTS[sign][heardAs] ?? 0), 0) };
    })
    .sort((a, b) => b.score - a.score);

  return scored.map(({ category, score }, place) => {
    const lead = score - (scored[place === 0 ? 1 : 0]?.score ?? 0);
    const ceiling = lead > 0 ? MOST_CONFIDENCE : CLEAR_CONFIDENCE - 0.01;
    return {
      category,
      confidence: Math.min(ceiling, Math.max(0, Math.round(30 + 3 * score + 6 * lead) / 100)),
    };
  });
}
