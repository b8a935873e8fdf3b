import { useNavigation } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { t } from '@/i18n';
import { type Challenge, signInBy } from '@/lib/backend/auth';
import { type Credentials, credentialSchemas, type Method, RESEND_AFTER_MS } from '@/lib/backend/credentials';
import { confirmDiscard, useLeaveGuard } from './navigation';
import { useAttempt } from './useAttempt';
import { useForm } from './useForm';

type Step = { name: 'credentials' } | { name: 'code'; challenge: Challenge } | { name: 'newPassword' };

/** The way from an email address to a session: credentials, then perhaps a code, then perhaps a new password. */
export function useSignIn() {
  const navigation = useNavigation();
  const [method, setMethod] = useState<Method>('password');
  const [step, setStep] = useState<Step>({ name: 'credentials' });
  const mailed = useRef<{ request: string; challenge: Challenge }>(null);

  const attempt = useAttempt(async (credentials: Credentials, done: () => void) => {
    Keyboard.dismiss();
    const request = JSON.stringify([method, credentials]);
    const last = mailed.current;
    // Auth would refuse a second email this soon, and the first code is still good.
    const challenge =
      last?.request === request && Date.now() < last.challenge.sentAt + RESEND_AFTER_MS
        ? last.challenge
        : await signInBy[method](credentials);
    if (!challenge) return done();
    mailed.current = { request, challenge };
    setStep({ name: 'code', challenge });
  });

  const form = useForm(credentialSchemas[method], { email: '', password: '' }, (valid): Promise<unknown> =>
    attempt.run(valid, finish),
  );

  const leave = useLeaveGuard(form.changed, async () => {
    if (step.name !== 'code')
      return confirmDiscard(t(`account.leave.${step.name}.title`), t(`account.leave.${step.name}.message`));
    setStep({ name: 'credentials' });
    return false;
  });

  function finish() {
    if (navigation.isFocused()) leave();
  }

  return {
    step,
    method,
    form,
    attempt,
    finish,
    switchTo(next: Method) {
      attempt.clear();
      setMethod(next);
    },
    verified: ({ purpose }: Challenge) => (purpose === 'reset' ? setStep({ name: 'newPassword' }) : finish()),
  };
}
