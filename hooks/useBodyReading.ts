import { useState } from 'react';
import type { Dog } from '@/lib/dogs/profile';
import { bodyFinding } from '@/lib/scans/body';
import type { Finding } from '@/lib/scans/scan';
import { correct } from '@shared/body/observation';
import { readBody } from '@shared/body/reading';
import type { Cue } from '@shared/body/vocabulary';
import type { Observation } from '@shared/contracts/body';
import type { Situation } from '@shared/contracts/result';

/** Reads an observation on the phone, again after each correction or change of situation. */
export function useBodyReading(original: Observation, dog: Dog, source: Finding['source']) {
  const [corrections, setCorrections] = useState<Cue[]>([]);
  const [situation, setSituation] = useState<Situation | null>(null);
  const reading = readBody(corrections.reduce(correct, original), { ...dog, situation });
  // In a guided reading every cue is the owner's already.
  const corrected = source === 'guided' ? [] : corrections.map(({ part }) => part);

  return {
    reading,
    corrected,
    finding: bodyFinding(reading, { source, situation, corrected }),
    situation,
    setSituation,
    /** Choosing the first value again takes the correction back. */
    correctCue(cue: Cue) {
      const others = corrections.filter(({ part }) => part !== cue.part);
      setCorrections(cue.value === original.cues[cue.part].value ? others : [...others, cue]);
    },
  };
}
