import { useState } from 'react';
import { goBack } from '@/hooks/navigation';
import { t } from '@/i18n';
import { useLiveWalk } from '@/stores/walk';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { LocationRefusal } from './LocationRefusal';
import { StartWalk, useStartWalk } from './StartWalk';
import { Tracker } from './Tracker';

export function LiveWalkScreen() {
  const live = useLiveWalk();
  const start = useStartWalk();
  // A walk that has just ended stays on show while the screen slides away.
  const [shown, setShown] = useState(live);
  if (live && live !== shown) setShown(live);

  if (shown) return <Tracker live={shown} />;
  return (
    <Screen title={t('walks.title')} onBack={goBack}>
      <LocationRefusal action={start} />
      {live === null ? (
        <EmptyState title={t('walks.live.noneTitle')} message={t('walks.live.noneMessage')}>
          <StartWalk action={start} />
        </EmptyState>
      ) : (
        <Skeleton heights={[360, 78]} />
      )}
    </Screen>
  );
}
