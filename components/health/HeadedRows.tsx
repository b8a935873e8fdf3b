import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { Panel, PanelHeading } from '../ui/Panel';

/** A panel of rows that holds its own heading. */
export function HeadedRows({
  label,
  tag,
  children,
}: {
  label: string;
  tag?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Panel style={styles.panel}>
      <PanelHeading label={label}>{tag}</PanelHeading>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingBottom: space.xs },
  divided: { borderTopWidth: 1, borderColor: colors.line },
});
