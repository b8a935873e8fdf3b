import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useActiveDog } from '@/hooks/useDogs';
import { usePhotoScan } from '@/hooks/usePhotoScan';
import { t } from '@/i18n';
import { sourceOf } from '@/lib/backend/source';
import { useCapture } from '@/stores/capture';
import { FailedScreen } from '../scans/FailedScreen';
import { WaitingScreen } from '../scans/WaitingScreen';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { BodyResult } from './BodyResult';
import { GuidedReading } from './GuidedScreen';
import { Photo } from './Photo';

export function PhotoReadingScreen() {
  const [photo] = useState(useCapture.getState().photo);
  // A photo is never stored, so after a reload there is nothing to read.
  return photo ? <PhotoReading photo={photo} /> : <Redirect href="/translate" />;
}

function PhotoReading({ photo }: { photo: Promise<string> }) {
  const [dog] = useState(useActiveDog());
  const [guided, setGuided] = useState(false);
  const { photoUri, analysis } = usePhotoScan(photo, dog);

  if (guided) return <GuidedReading dog={dog} photoUri={photoUri} onExit={() => setGuided(false)} />;

  switch (analysis.status) {
    case 'waiting':
      return (
        <WaitingScreen
          steps={[t('scanner.steps.prepare'), t('scanner.steps.observe')]}
          current={photoUri ? 1 : 0}
          tip={t('scanner.waitingTip')}
        >
          <Photo beingRead uri={photoUri} />
        </WaitingScreen>
      );
    case 'failed':
      return (
        <FailedScreen
          error={analysis.error}
          onRetry={photoUri ? analysis.retry : undefined}
          alternative={
            <Button grow variant="secondary" label={t('scanner.guided')} onPress={() => setGuided(true)} />
          }
        >
          {photoUri ? (
            <Photo uri={photoUri} />
          ) : (
            <EmptyState title={t('scanner.noPhoto.title')} message={t('scanner.noPhoto.message')} />
          )}
        </FailedScreen>
      );
    case 'done':
      return (
        <BodyResult
          dog={dog}
          observation={analysis.reply.observation}
          source={sourceOf(analysis.reply)}
          spent={analysis.spent}
          photoUri={photoUri}
        />
      );
  }
}
