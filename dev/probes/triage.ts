import { triage } from '@/lib/triage/triage';

export const probe = ({ text }: { text: string }) => ({ urgent: triage(text) !== null });
