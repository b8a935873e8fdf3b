import type { ReactNode } from 'react';
import { Column } from '../ui/Layout';
import { PanelHeading, RowsPanel } from '../ui/Panel';

/** A capital heading over a panel of rows. */
export function Group({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <PanelHeading label={label} />
      <RowsPanel>{children}</RowsPanel>
    </Column>
  );
}
