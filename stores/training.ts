// What the owner has set in Train, kept while its sections come and go.
import { create } from 'zustand';
import type { Whistle } from '@/lib/sound/whistle';

/** `volume` is a percentage. */
export const useWhistleSettings = create<Whistle & { volume: number }>(() => ({
  hz: 16_000,
  mode: 'pulse',
  volume: 50,
}));

/** The cue typed for each dog's open session, by the dog's id. */
export const useCueDrafts = create<Record<string, string>>(() => ({}));
