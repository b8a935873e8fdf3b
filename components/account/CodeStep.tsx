import { StyleSheet } from 'react-native';
import { fonts, space } from '@/constants/theme';
import { goBack } from '@/hooks/navigation';
import { useCodeEntry } from '@/hooks/useCodeEntry';
import { t } from '@/i18n';
import type { Challenge } from '@/lib/backend/auth';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Field';
import { Column } from '../ui/Layout';
import { Intro } from '../ui/Intro';
import { StepScreen } from './StepScreen';

export function CodeStep({
  challenge,
  onVerified,
}: {
  challenge: Challenge;
  onVerified(challenge: Challenge): void;
}) {
  const { code, short, enter, attempt, resend, resendInS } = useCodeEntry(challenge, onVerified);
  const submit = () => attempt.run(code);
  return (
    <StepScreen
      title={t('account.code.title')}
      submitLabel={t('account.code.submit')}
      onSubmit={submit}
      attempt={attempt}
    >
      <Intro
        title={t('account.code.heading')}
        message={t(`account.code.sent.${challenge.purpose}`, { email: challenge.email })}
      />
      {/* No maxLength: it would cut a pasted "012 345" short. */}
      <TextField
        autoFocus
        label={t('account.code.label')}
        hint={t('account.code.hint')}
        error={short ? t('account.code.short') : undefined}
        value={code}
        onChangeText={enter}
        onSubmitEditing={submit}
        inputMode="numeric"
        autoComplete="one-time-code"
        selectTextOnFocus
        style={styles.code}
      />
      <Column gap="xs">
        <Button
          variant="secondary"
          label={resendInS ? t('account.code.resendIn', { seconds: resendInS }) : t('account.code.resend')}
          disabled={resendInS !== null}
          busy={resend.busy}
          onPress={resend.run}
        />
        <Button variant="quiet" label={t('account.code.changeEmail')} onPress={goBack} />
      </Column>
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.mono,
    fontSize: 26,
    letterSpacing: space.sm,
    paddingVertical: space.stack,
    textAlign: 'center',
  },
});
