import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import Utensils from 'lucide-react-native/icons/utensils';
import { useRecords } from '@/hooks/useRecords';
import { t } from '@/i18n';
import { suggestPrompts } from '@/lib/chat/prompts';
import type { Dog } from '@/lib/dogs/profile';
import { TYPICAL_CUES } from '@shared/body/observation';
import { DogFigure } from '../ui/figure/DogFigure';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Panel, PanelHeading, RowsPanel } from '../ui/Panel';
import { ScrollArea } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';

const ICONS = { scan: ScanEye, behaviour: GraduationCap, health: HeartPulse, nutrition: Utensils };

/** What a new chat shows. */
export function Suggestions({ dog, onChoose }: { dog: Dog; onChoose(text: string): unknown }) {
  const prompts = useRecords(['chat', 'prompts', dog.id, dog.birthDate], () => suggestPrompts(dog));
  return (
    <ScrollArea>
      <Panel tone="teal">
        <Row>
          <Column grow gap="xs">
            <Text variant="heading" role="heading" aria-level={2} numberOfLines={3}>
              {t('chat.welcome', { name: dog.name })}
            </Text>
            <Text variant="supporting">{t('chat.scope')}</Text>
          </Column>
          <DogFigure cues={TYPICAL_CUES.curious} anatomy={dog} width={104} />
        </Row>
      </Panel>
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
