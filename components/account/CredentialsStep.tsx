import Mail from 'lucide-react-native/icons/mail';
import { type ComponentRef, useRef } from 'react';
import type { TextInput } from 'react-native';
import type { useSignIn } from '@/hooks/useSignIn';
import { t } from '@/i18n';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Field';
import { Column } from '../ui/Layout';
import { Segmented } from '../ui/Segmented';
import { Intro } from '../ui/Intro';
import { PasswordField } from './PasswordField';
import { StepScreen } from './StepScreen';

const WITH_PASSWORD = (['password', 'signUp'] as const).map((value) => ({
  value,
  label: t(`account.methods.${value}.title`),
}));

export function CredentialsStep({ method, form, attempt, switchTo }: ReturnType<typeof useSignIn>) {
  const password = useRef<ComponentRef<typeof TextInput>>(null);
  const withPassword = method === 'password' || method === 'signUp';
  const intro = withPassword ? 'account' : method;
  const link = { variant: 'quiet', disabled: attempt.busy } as const;

  return (
    <StepScreen
      title={t(`account.methods.${method}.title`)}
      submitLabel={t(`account.methods.${method}.submit`)}
      onSubmit={form.submit}
      attempt={attempt}
    >
      <Intro
        mood="curious"
        title={t(`account.intros.${intro}.title`)}
        message={t(`account.intros.${intro}.message`)}
      />
      {withPassword && (
        <Segmented label={t('account.title')} choices={WITH_PASSWORD} value={method} onChange={switchTo} />
      )}
      <TextField
        label={t('account.email')}
        value={form.values.email}
        error={form.errors.email}
        onChangeText={(email) => form.set({ email })}
        inputMode="email"
        autoComplete="email"
        textContentType="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint={withPassword ? 'next' : 'send'}
        submitBehavior="submit"
        onSubmitEditing={() => (withPassword ? password.current?.focus() : form.submit())}
      />
      {withPassword ? (
        <>
          <PasswordField
            ref={password}
            fresh={method === 'signUp'}
            label={t('account.password')}
            value={form.values.password}
            error={form.errors.password}
            onChangeText={(text) => form.set({ password: text })}
            onSubmitEditing={() => form.submit()}
          />
          <Column gap="xs">
            <Button
              {...link}
              variant="secondary"
              icon={Mail}
              label={t('account.useCode')}
              onPress={() => switchTo('code')}
            />
            {method === 'password' && (
              <Button {...link} label={t('account.forgot')} onPress={() => switchTo('reset')} />
            )}
          </Column>
        </>
      ) : (
        <Button {...link} label={t('account.usePassword')} onPress={() => switchTo('password')} />
      )}
    </StepScreen>
  );
}
