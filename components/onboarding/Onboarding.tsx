import { Redirect } from 'expo-router';
import { useState } from 'react';
import { useChosenDog } from '@/hooks/useDogs';
import { useSettings } from '@/stores/settings';
import { Consent } from './Consent';
import { FirstDog } from './FirstDog';
import { Greeting } from './Greeting';

export function Onboarding() {
  const [greeted, setGreeted] = useState(false);
  const accepted = useSettings((settings) => settings.disclaimerAccepted);
  if (useChosenDog()) return <Redirect href="/" />;
  if (accepted) return <FirstDog />;
  return greeted ? (
    <Consent onBack={() => setGreeted(false)} />
  ) : (
    <Greeting onStart={() => setGreeted(true)} />
  );
}
