import { useState } from 'react';
import { t } from '@/i18n';
import { type Cue, lookUp, MOODS, type Part, PARTS, visibleCues } from '@shared/body/vocabulary';
import { MEANINGS } from '@shared/body/weights';
import { describeCue } from '@shared/body/wording';
import { drawingOf } from '../ui/figure/drawings';
import { PillChoice } from '../ui/Pill';
import { ScrollArea } from '../ui/Screen';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { Plate } from './Plate';

/** What a cue means is read from the rules' own weights, so the guide cannot disagree with a scan. */
function CuePlate({ cue }: { cue: Cue }) {
  const { label, looksLike } = describeCue(cue);
  const meaning = lookUp(MEANINGS, cue) ?? {};
  const strongest = Math.max(1, ...MOODS.map((mood) => meaning[mood] ?? 0));
  const moods = MOODS.filter((mood) => meaning[mood] === strongest).map((mood) => t(`common.moods.${mood}`));
  return (
    <Plate {...drawingOf(cue)}>
      <Text variant="supporting">
        <Text variant="strong">{label}</Text> · {looksLike}
      </Text>
      <Text variant="supporting" tone={moods.length ? 'teal' : 'plain'}>
        {moods.length ? t('guide.suggests', { moods: moods.join(t('guide.or')) }) : t('guide.saysLittle')}
      </Text>
      {meaning.veto && <Tag tone="amber" label={t('guide.rulesOutHappy')} />}
    </Plate>
  );
}

export function CuesPane() {
  const [part, setPart] = useState<Part>('ears');
  return (
    <ScrollArea>
      <PillChoice
        label={t('guide.part')}
        choices={PARTS.map((value) => ({ value, label: t(`scanner.parts.${value}`) }))}
        value={part}
        onChange={setPart}
      />
      {visibleCues(part).map((cue) => (
        <CuePlate key={`${part} ${cue.value}`} cue={cue} />
      ))}
    </ScrollArea>
  );
}
