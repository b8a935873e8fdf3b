import { t } from '@/i18n';
import { ScrollArea } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Plate } from './Plate';

const MISREADINGS = [
  { topic: 'wag', cues: { tail: 'high', posture: 'forward', ears: 'pricked' } },
  { topic: 'smile', cues: { mouth: 'stress_pant', ears: 'back', eyes: 'worried' }, closeUp: true },
  { topic: 'guilt', cues: { head: 'lowered', eyes: 'averted', ears: 'back', tail: 'low' } },
  { topic: 'belly', cues: { posture: 'belly_up', mouth: 'tight', tail: 'low' } },
  { topic: 'yawn', cues: { mouth: 'lick_or_yawn', ears: 'back' }, closeUp: true },
  { topic: 'still', cues: { posture: 'rigid', eyes: 'whale', mouth: 'tight', tail: 'level' } },
  { topic: 'hackles', cues: { hackles: 'raised', ears: 'forward', tail: 'level' } },
] as const;

export function MisreadingsPane() {
  return (
    <ScrollArea>
      {MISREADINGS.map(({ topic, ...figure }) => (
        <Plate key={topic} {...figure}>
          <Text variant="strong" role="heading" aria-level={2}>
            {t(`guide.misreadings.${topic}.title`)}
          </Text>
          <Text variant="supporting">{t(`guide.misreadings.${topic}.truth`)}</Text>
        </Plate>
      ))}
    </ScrollArea>
  );
}
