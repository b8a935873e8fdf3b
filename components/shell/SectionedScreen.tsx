import type { ComponentType, ReactNode } from 'react';
import { useSection } from '@/hooks/navigation';
import { Screen } from '../ui/Screen';
import { Segmented } from '../ui/Segmented';
import { Boundary } from './Boundary';

interface Section {
  value: string;
  label: string;
  /** Brings its own `ScrollArea` or list, and is unmounted when another section is chosen. */
  Pane: ComponentType;
}

interface Props {
  title: string;
  action?: ReactNode;
  /** Given for a screen that is stacked over the tabs. */
  onBack?(): void;
  sections: readonly [Section, ...Section[]];
}

/** A screen that is split into sections. */
export function SectionedScreen({ title, action, onBack, sections }: Props) {
  const [{ value, Pane }, choose] = useSection(sections);
  return (
    <Screen
      inTabs={!onBack}
      onBack={onBack}
      scroll={false}
      title={title}
      action={action}
      top={<Segmented tabs label={title} choices={sections} value={value} onChange={choose} />}
    >
      <Boundary key={value}>
        <Pane />
      </Boundary>
    </Screen>
  );
}
