import type { DiaryMood } from '@/lib/diary/entry';
import type { Profile } from '@/lib/dogs/profile';
import type { Mood } from '@shared/body/vocabulary';
import type { Situation } from '@shared/contracts/result';
import type { Sound } from './scans';

/** A sample dog and its habits. Each table is keyed by days before today. */
export interface Character {
  id: string;
  profile: Omit<Profile, 'birthDate' | 'photoUri'>;
  ageMonths: number;
  food: string;
  mealHours: number[];
  grams: number;
  waterMl: number;
  kg: number;
  /** Weight put on over the month. */
  gainKg: number;
  walkMinutes: { short: number; long: number };
  longWalkDays: number[];
  restDays: number[];
  bodyScans: Record<number, [Mood, Situation?]>;
  barks: Record<number, [Sound, Situation?]>;
  notes: Record<number, [text: string, mood?: DiaryMood]>;
  medications: Record<number, [name: string, dose: string]>;
  vaccines: Record<number, [name: string, daysToNext: number]>;
  cues: string[];
  insightDays: number[];
  chats: Record<number, [question: string, reply: string]>;
}

const pip: Character = {
  id: 'de300000-0000-4000-8000-000000000001',
  profile: { name: 'Pip', breed: 'Border collie', sex: 'm', earShape: 'semi_erect', tailShape: 'long' },
  ageMonths: 28,
  food: 'Salmon kibble',
  mealHours: [7, 18.5],
  grams: 130,
  waterMl: 440,
  kg: 18.4,
  gainKg: 0,
  walkMinutes: { short: 20, long: 48 },
  longWalkDays: [0, 1, 3, 5, 7, 9, 10, 13, 15, 16, 19, 22, 23, 26, 28],
  restDays: [6, 20],
  bodyScans: {
    0: ['happy'],
    1: ['curious', 'other_dog'],
    2: ['alert', 'visitor'],
    3: ['happy'],
    6: ['anxious', 'noise'],
    7: ['happy'],
    8: ['alert'],
    10: ['happy'],
    12: ['anxious', 'alone'],
    15: ['curious'],
    19: ['happy'],
    24: ['alert', 'visitor'],
    29: ['curious'],
  },
  barks: {
    1: ['yips'],
    4: ['volley', 'visitor'],
    6: ['whine', 'noise'],
    11: ['volley'],
    18: ['woofs', 'food'],
  },
  notes: {
    1: ['Met a spaniel at the pond and came back on the first call.', 'happy'],
    6: ['Thunder all afternoon. Stayed under the kitchen table, so no walk.', 'anxious'],
    9: ['Learned to find the tennis ball by name. Took four tries.', 'happy'],
    16: ['Slept from dinner until morning after the long loop.', 'tired'],
    21: ['Scratching at the left ear. It looks clean, so check again on the weekend.'],
    27: ['Watched the new washing machine for a whole cycle.', 'curious'],
  },
  medications: { 4: ['Flea and tick chew', '1 chew'], 25: ['Worming tablet', '2 tablets'] },
  vaccines: { 15: ['Leptospirosis', 28], 23: ['Rabies', 365] },
  cues: ['Stay', 'Come', 'Leave it', 'Settle'],
  insightDays: [7, 14],
  chats: {
    6: [
      'Pip hides under the table when it thunders. Should I coax him out?',
      [
        'No, let him stay. Hiding is how he copes, and it is working.',
        '- **Make the spot better** with a blanket and a chew.\n- **Mask the noise** with closed curtains and a steady sound.\n- **Stay close**, and comfort him if he asks.',
        'If he pants, trembles or will not eat for hours, ask your vet about help for storm days.',
      ].join('\n\n'),
    ],
  },
};

const juno: Character = {
  id: 'de300000-0000-4000-8000-000000000002',
  profile: { name: 'Juno', breed: 'Beagle', sex: 'f', earShape: 'drop', tailShape: 'long' },
  ageMonths: 5,
  food: 'Puppy kibble',
  mealHours: [7, 12.5, 18.5],
  grams: 55,
  waterMl: 230,
  kg: 6.8,
  gainKg: 1.1,
  walkMinutes: { short: 12, long: 24 },
  longWalkDays: [1, 2, 5, 8, 12, 16, 22],
  restDays: [3, 6, 10, 14, 17, 20, 25, 27],
  bodyScans: {
    0: ['curious'],
    2: ['happy'],
    5: ['curious', 'child'],
    13: ['anxious', 'other_dog'],
    22: ['happy'],
  },
  barks: { 3: ['woofs'], 8: ['yips'], 17: ['whine', 'alone'] },
  notes: {
    2: ['First dry night all the way to seven.', 'happy'],
    11: ['Lost a baby tooth in the rope toy.'],
    18: ['Followed one smell round the garden for ten minutes.', 'curious'],
  },
  medications: { 12: ['Worming tablet', 'Half a tablet'] },
  vaccines: { 26: ['Kennel cough', 365] },
  cues: ['Sit', 'Look', 'Down'],
  insightDays: [2],
  chats: {
    9: [
      'How do I stop Juno chewing the chair legs?',
      'At five months she is teething, so give the chewing somewhere to go.\n\n1. Keep a **cold, damp cloth toy** in the fridge.\n2. Swap it for the chair leg calmly, and praise her for taking it.\n3. Put the chairs out of reach when you cannot watch.',
    ],
  },
};

export const CAST = [pip, juno] as const;
