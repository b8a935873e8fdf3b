import { useDelete } from '@/hooks/useDelete';
import { useForm } from '@/hooks/useForm';
import { t } from '@/i18n';
import { deleteMarker, saveMarker } from '@/lib/walks/records';
import { type Marker, markerSchema } from '@/lib/walks/walk';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Field';
import { PillChoice } from '../ui/Pill';
import { Sheet } from '../ui/Sheet';

const IDEAS = (['sniff', 'water', 'play', 'friend', 'toilet'] as const).map((idea) => {
  const label: string = t(`walks.marker.${idea}`);
  return { value: label, label };
});

interface Props {
  marker: Marker;
  /** It is already on a walk, so it can be removed too. */
  saved?: boolean;
  onClose(): void;
}

export function MarkerSheet({ marker, saved, onClose }: Props) {
  const form = useForm(markerSchema, marker, (valid) => saveMarker(valid).then(onClose));
  const setLabel = (label: string) => form.set({ label });
  const remove = useDelete(
    {
      title: t('walks.marker.removeTitle'),
      message: t('walks.marker.removeMessage'),
      confirmLabel: t('walks.marker.remove'),
    },
    async () => {
      await deleteMarker(marker.id);
      onClose();
    },
  );

  return (
    <Sheet
      title={t(saved ? 'walks.marker.edit' : 'walks.marker.new')}
      onClose={() => form.abandon(onClose)}
      footer={
        <>
          <Button label={t('walks.marker.save')} busy={form.busy} onPress={form.submit} />
          {saved && <Button variant="dangerOutline" label={t('walks.marker.remove')} onPress={remove.run} />}
        </>
      }
    >
      <TextField
        label={t('walks.marker.label')}
        placeholder={t('walks.marker.unnamed')}
        value={form.values.label}
        error={form.errors.label}
        returnKeyType="done"
        onChangeText={setLabel}
        onSubmitEditing={() => void form.submit()}
      />
      <PillChoice
        label={t('walks.marker.ideas')}
        choices={IDEAS}
        value={form.values.label}
        onChange={setLabel}
      />
    </Sheet>
  );
}
