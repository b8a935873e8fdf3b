import { t } from '@/i18n';
import { type Anatomy, EAR_SHAPES, TAIL_SHAPES } from '@shared/contracts/dog';
import { Field } from '../ui/Field';
import { DrawingChoice } from '../ui/figure/DrawingChoice';

/** A second tap on the chosen shape clears it. */
export function AnatomyFields({
  anatomy: { earShape, tailShape },
  onChange,
}: {
  anatomy: Anatomy;
  onChange(change: Anatomy): void;
}) {
  return (
    <>
      <Field label={t('dogs.earShape')}>
        <DrawingChoice
          small
          label={t('dogs.earShape')}
          value={earShape}
          onChange={(shape) => onChange({ earShape: shape === earShape ? null : shape })}
          drawings={EAR_SHAPES.map((value) => ({
            value,
            label: t(`dogs.earShapes.${value}`),
            figure: { cues: { ears: 'forward' }, anatomy: { earShape: value }, closeUp: true },
          }))}
        />
      </Field>
      <Field label={t('dogs.tailShape')} hint={t('dogs.shapeHint')}>
        <DrawingChoice
          small
          label={t('dogs.tailShape')}
          value={tailShape}
          onChange={(shape) => onChange({ tailShape: shape === tailShape ? null : shape })}
          drawings={TAIL_SHAPES.map((value) => ({
            value,
            label: t(`dogs.tailShapes.${value}`),
            figure: { cues: {}, anatomy: { earShape, tailShape: value } },
          }))}
        />
      </Field>
    </>
  );
}
