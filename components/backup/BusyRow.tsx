import type { ComponentProps } from 'react';
import { ActivityIndicator } from 'react-native';
import { tones } from '@/constants/theme';
import { ListRow } from '../ui/ListRow';

/** A row whose chevron turns into a spinner while its work runs. */
export function BusyRow({ busy, ...props }: ComponentProps<typeof ListRow> & { busy: boolean }) {
  return (
    <ListRow aria-busy={busy} {...props}>
      {busy ? <ActivityIndicator aria-hidden color={tones.violet.text} /> : undefined}
    </ListRow>
  );
}
