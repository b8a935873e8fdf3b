import { t } from '@/i18n';
import { TYPICAL_CUES } from '@shared/body/observation';
import { MOODS } from '@shared/body/vocabulary';
import { ScrollArea } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Plate } from './Plate';

export function MoodsPane() {
  return (
    <ScrollArea>
      {MOODS.map((mood) => (
        <Plate key={mood} cues={TYPICAL_CUES[mood]}>
          <Text variant="title" role="heading" aria-level={2}>
            {t(`common.moods.${mood}`)}
          </Text>
          <Text variant="supporting">{t(`guide.moods.${mood}`)}</Text>
        </Plate>
      ))}
    </ScrollArea>
  );
}
