import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { t } from '@/i18n';
import { questionAbout } from '@/lib/chat/prompts';
import type { Finding } from '@/lib/scans/scan';
import { Button } from '../ui/Button';

/** The chat is stacked over the result, so an unsaved reading is still there afterwards. */
export function AskAboutScan({ finding, dogId }: { finding: Finding; dogId: string }) {
  return (
    <Button
      variant="secondary"
      icon={MessageCircle}
      label={t('chat.scan.ask')}
      onPress={() =>
        router.navigate({ pathname: '/ask', params: { dogId, question: questionAbout(finding) } })
      }
    />
  );
}
