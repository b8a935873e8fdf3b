import { useEffect, useState } from 'react';
import { callFunction } from '@/lib/backend/functions';
import { type Take, useTake } from '@/stores/recording';
import { readBark } from '@shared/bark/reading';
import { barkReplySchema } from '@shared/contracts/bark';
import { useAnalysis } from './useAnalysis';

/** Asks for the reading of a recording's numbers. The sound stays in memory until the screen closes. */
export function useBarkScan({ recording, situation }: Take) {
  const [onPhone, setOnPhone] = useState(false);
  const bark = { ...recording.measures, situation };

  useEffect(() => useTake.setState({ take: null }), []);

  const analysis = useAnalysis(async (signal) =>
    onPhone ? readBark(bark) : callFunction('analyze-bark', bark, barkReplySchema, signal),
  );

  return {
    analysis,
    readOnPhone() {
      setOnPhone(true);
      analysis.retry();
    },
  };
}
