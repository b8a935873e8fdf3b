import type { ReactNode } from 'react';
import { goBack } from '@/hooks/navigation';
import { t } from '@/i18n';
import { FailureNotice } from '../shell/FailureNotice';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { Screen } from '../ui/Screen';

interface Props {
  title: string;
  submitLabel: string;
  onSubmit(): unknown;
  attempt: { busy: boolean; error: unknown; retryable: boolean };
  children: ReactNode;
}

/** One step of signing in. Its button and any refusal stay in sight above the keyboard. */
export function StepScreen({ title, submitLabel, onSubmit, attempt, children }: Props) {
  return (
    <Screen
      title={title}
      onBack={goBack}
      footer={
        <>
          {attempt.error ? <FailureNotice error={attempt.error} /> : null}
          <Button
            label={attempt.retryable ? t('common.retry') : submitLabel}
            busy={attempt.busy}
            onPress={onSubmit}
          />
        </>
      }
    >
      <Column gap="md">{children}</Column>
    </Screen>
  );
}
