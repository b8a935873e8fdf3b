import { useAttempt } from '@/hooks/useAttempt';
import { useForm } from '@/hooks/useForm';
import { t } from '@/i18n';
import { setPassword } from '@/lib/backend/auth';
import { newPasswordSchema } from '@/lib/backend/credentials';
import { toast } from '@/stores/feedback';
import { Intro } from '../ui/Intro';
import { PasswordField } from './PasswordField';
import { StepScreen } from './StepScreen';

export function NewPasswordStep({ onSaved }: { onSaved(): void }) {
  const attempt = useAttempt(async ({ password }: { password: string }) => {
    await setPassword(password);
    toast(t('account.newPassword.saved'));
    onSaved();
  });
  const form = useForm(newPasswordSchema, { password: '' }, attempt.run);
  return (
    <StepScreen
      title={t('account.methods.reset.title')}
      submitLabel={t('account.newPassword.submit')}
      onSubmit={form.submit}
      attempt={attempt}
    >
      <Intro
        mood="happy"
        title={t('account.newPassword.heading')}
        message={t('account.newPassword.message')}
      />
      <PasswordField
        fresh
        autoFocus
        label={t('account.newPassword.label')}
        value={form.values.password}
        error={form.errors.password}
        onChangeText={(password) => form.set({ password })}
        onSubmitEditing={() => form.submit()}
      />
    </StepScreen>
  );
}
