import type { LucideIcon } from 'lucide-react-native';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { preferencesSchema } from '@/lib/settings/preferences';
import { changeSettings, useSettings } from '@/stores/settings';
import { ListRow } from '../ui/ListRow';
import { Segmented } from '../ui/Segmented';

export function UnitRow({ setting, icon }: { setting: 'distanceUnit' | 'weightUnit'; icon: LucideIcon }) {
  const unit = useSettings((settings) => settings[setting]);
  const change = useAction((next: typeof unit) => changeSettings({ [setting]: next }));
  const label = t(`settings.${setting}`);
  return (
    <ListRow icon={icon} label={label}>
      <Segmented
        label={label}
        choices={preferencesSchema.shape[setting].options.map((value) => ({ value, label: value }))}
        value={unit}
        onChange={change.run}
      />
    </ListRow>
  );
}
