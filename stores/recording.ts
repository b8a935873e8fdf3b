import { create } from 'zustand';
import type { Recording } from '@/lib/bark/measure';
import type { Situation } from '@shared/contracts/result';

export interface Take {
  recording: Recording;
  situation: Situation | null;
}

/** Carries a recording from the recorder to the reading screen. */
export const useTake = create<{ take: Take | null }>(() => ({ take: null }));
