import type { LocationAction } from '@/hooks/useWalks';
import { FailureNotice } from '../shell/FailureNotice';
import { SettingsButton } from '../shell/SettingsButton';

export function LocationRefusal({ action: { refusal, run } }: { action: LocationAction }) {
  if (!refusal) return null;
  return (
    <FailureNotice error={refusal}>
      <SettingsButton askAgain={run} />
    </FailureNotice>
  );
}
