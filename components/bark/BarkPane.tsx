import { router } from 'expo-router';
import { useState } from 'react';
import { useBarkRecorder } from '@/hooks/useBarkRecorder';
import { useTake } from '@/stores/recording';
import type { Situation } from '@shared/contracts/result';
import { SituationPicker } from '../scans/SituationPicker';
import { ScrollArea } from '../ui/Screen';
import { MicrophoneRequest } from './MicrophoneRequest';
import { RecordControls } from './RecordControls';
import { Stage } from './Stage';

export function BarkPane() {
  const [situation, setSituation] = useState<Situation | null>(null);
  const recorder = useBarkRecorder((recording) => {
    useTake.setState({ take: { recording, situation } });
    // Left chosen, it would sway a later bark that has nothing to do with it.
    setSituation(null);
    router.push('/bark-reading');
  });

  if (recorder.access && recorder.access !== 'granted')
    return <MicrophoneRequest access={recorder.access} problem={recorder.problem} onAsk={recorder.start} />;

  // The button is outside the scrolling part, where a drifting finger would end the hold.
  return (
    <>
      <ScrollArea>
        <Stage recorder={recorder} />
        <SituationPicker value={situation} onChange={setSituation} />
      </ScrollArea>
      <RecordControls recorder={recorder} />
    </>
  );
}
