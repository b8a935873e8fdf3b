import type { LucideIcon } from 'lucide-react-native';
import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors, radii, space, type Tone, tones } from '@/constants/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export const tint = (tone: Tone) => ({ backgroundColor: tones[tone].wash, borderColor: tones[tone].outline });

export function Panel({ tone, style, ...props }: ViewProps & { tone?: Tone }) {
  return <View style={[styles.panel, tone && tint(tone), style]} {...props} />;
}

/** Named by the words inside it. */
export function PressablePanel({ tone, style, ...props }: Omit<TouchableProps, 'label'> & { tone?: Tone }) {
  return (
    <Touchable
      label={null}
      style={[styles.panel, tone && tint(tone), style]}
      pressedStyle={styles.pressed}
      {...props}
    />
  );
}

/** A panel of rows with hairlines between them. */
export function RowsPanel({ children }: { children: ReactNode }) {
  return (
    <Panel style={styles.rows}>
      {Children.map(Children.toArray(children), (child, index) => (
        <Fragment>
          {index > 0 && <View style={styles.hairline} />}
          {child}
        </Fragment>
      ))}
    </Panel>
  );
}

interface HeadingProps {
  label: string;
  icon?: LucideIcon;
  tone?: Tone;
  /** Sits at the far end. */
  children?: ReactNode;
}

/** Tracked capitals, inside a panel or over one. */
export function PanelHeading({ label, icon, tone, children }: HeadingProps) {
  return (
    <Row wrap spread>
      <Row style={styles.heading}>
        {icon && <Icon icon={icon} tone={tone ?? 'amber'} size={15} />}
        <Text variant="capitals" tone={tone} role="heading" aria-level={2}>
          {label}
        </Text>
      </Row>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: space.stack,
    padding: 18,
    borderRadius: radii.panel,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
  },
  pressed: { backgroundColor: colors.pressed, borderColor: colors.fieldEdge },
  rows: { gap: 0, paddingVertical: space.xs },
  hairline: { height: 1, backgroundColor: colors.line },
  heading: { flexShrink: 1 },
});
