import { useEffect, useState } from 'react';
import { t } from '@/i18n';
import { type Challenge, sendCode, verifyCode } from '@/lib/backend/auth';
import { CODE_LENGTH, codeIn, RESEND_AFTER_MS } from '@/lib/backend/credentials';
import { toast } from '@/stores/feedback';
import { useAction } from './useAction';
import { useAttempt } from './useAttempt';

/** Takes a mailed code, and checks it as soon as its last digit is in. */
export function useCodeEntry(challenge: Challenge, onVerified: (challenge: Challenge) => void) {
  const [code, setCode] = useState('');
  const [short, setShort] = useState(false);
  const [sentAt, setSentAt] = useState(challenge.sentAt);
  const [now, setNow] = useState(Date.now);
  const resendInS = Math.ceil((RESEND_AFTER_MS - Math.max(0, now - sentAt)) / 1000);
  const waiting = resendInS > 0;

  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [waiting]);

  const attempt = useAttempt(async (digits: string) => {
    if (digits.length < CODE_LENGTH) return setShort(true);
    await verifyCode(challenge, digits);
    onVerified(challenge);
  });

  function enter(text: string) {
    const digits = codeIn(text);
    if (digits === code) return;
    setCode(digits);
    setShort(false);
    attempt.clear();
    if (digits.length === CODE_LENGTH) void attempt.run(digits);
  }

  const resend = useAction(async () => {
    setSentAt((await sendCode(challenge.email, challenge.purpose)).sentAt);
    enter('');
    toast(t('account.code.resent'));
  });

  return { code, short, enter, attempt, resend, resendInS: waiting ? resendInS : null };
}
