import { useSignIn } from '@/hooks/useSignIn';
import { CodeStep } from './CodeStep';
import { CredentialsStep } from './CredentialsStep';
import { NewPasswordStep } from './NewPasswordStep';

export function SignInScreen() {
  const flow = useSignIn();
  if (flow.step.name === 'code')
    return <CodeStep challenge={flow.step.challenge} onVerified={flow.verified} />;
  if (flow.step.name === 'newPassword') return <NewPasswordStep onSaved={flow.finish} />;
  return <CredentialsStep {...flow} />;
}
