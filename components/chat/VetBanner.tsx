import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { t } from '@/i18n';
import type { Emergency } from '@/lib/triage/emergency';
import { Notice } from '../ui/Notice';

export function VetBanner({ emergency }: { emergency: Emergency }) {
  return (
    <Notice
      tone="red"
      icon={Stethoscope}
      title={t('chat.vet.title')}
      message={`${t('chat.vet.call')} ${t(`chat.vet.steps.${emergency}`)}`}
    />
  );
}
