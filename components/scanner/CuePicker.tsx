import EyeOff from 'lucide-react-native/icons/eye-off';
import { t } from '@/i18n';
import { type Cue, type CueValue, HIDDEN, type Part, visibleCues } from '@shared/body/vocabulary';
import { describeCue } from '@shared/body/wording';
import type { Anatomy } from '@shared/contracts/dog';
import { Button } from '../ui/Button';
import { DrawingChoice } from '../ui/figure/DrawingChoice';
import { drawingOf } from '../ui/figure/drawings';

interface Props {
  part: Part;
  onPick(cue: Cue): void;
}

export function CuePicker({ part, value, anatomy, onPick }: Props & { value?: CueValue; anatomy: Anatomy }) {
  const drawings = visibleCues(part).map((cue) => {
    const { label, looksLike } = describeCue(cue);
    return { value: cue.value, label, detail: looksLike, figure: { ...drawingOf(cue), anatomy } };
  });
  return (
    <DrawingChoice
      label={t(`scanner.parts.${part}`)}
      drawings={drawings}
      value={value}
      onChange={(picked) => onPick({ part, value: picked })}
    />
  );
}

export function CannotSee({ part, onPick }: Props) {
  return (
    <Button
      variant="secondary"
      icon={EyeOff}
      label={t('scanner.cannotSee')}
      onPress={() => onPick({ part, value: HIDDEN })}
    />
  );
}
