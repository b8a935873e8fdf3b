import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Utensils from 'lucide-react-native/icons/utensils';
import { useRecords } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { suggestPrompts } from '@/lib/chat/prompts';
import type { Dog } from '@/lib/dogs/profile';
import { Intro } from '../ui/Intro';
import { ListRow } from '../ui/ListRow';
import { PanelHeading, RowsPanel } from '../ui/Panel';
import { ScrollArea } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const ICONS = { scan: ScanEye, behaviour: GraduationCap, health: HeartPulse, nutrition: Utensils };

/** What a new chat shows. */
export function Suggestions({ dog, onChoose }: { dog: Dog; onChoose(text: string): unknown }) {
  const prompts = useRecords(['chat', 'prompts', dog.id, dog.birthDate], () => suggestPrompts(dog));
  return (
    <ScrollArea>
      <Intro
        title={t('chat.welcome', { name: dog.name })}
        message={t('chat.scope')}
        mood="curious"
        anatomy={dog}
        tone="teal"
      />
      <PanelHeading label={t('chat.suggested')} />
      {prompts ? (
        <RowsPanel>
          {prompts.map(({ topic, text }) => (
            <ListRow key={topic} icon={ICONS[topic]} label={text} onPress={() => onChoose(text)} />
          ))}
        </RowsPanel>
      ) : (
        <Skeleton heights={[210]} />
      )}
      <Text variant="caption" centred>
        {t('common.disclaimer')}
      </Text>
    </ScrollArea>
  );
}
