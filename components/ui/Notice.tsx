import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, space, type Tone } from '@/constants/theme';
import { useAnnounce } from './announce';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Panel } from './Panel';
import { Text } from './Text';

interface Props {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  message?: string;
  /** Buttons, under the words. */
  children?: ReactNode;
}

/** A warning or a failure. It is announced when it appears. */
export function Notice({ tone, icon, title, message, children }: Props) {
  useAnnounce(message ? `${title}. ${message}` : title);
  return (
    <Panel tone={tone} style={styles.notice}>
      <Row gap="stack" role="alert">
        <Icon icon={icon} tone={tone} size={22} />
        <Column grow gap="none">
          <Text variant="strong" tone={tone}>
            {title}
          </Text>
          {message ? <Text style={styles.message}>{message}</Text> : null}
        </Column>
      </Row>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radii.control, paddingHorizontal: space.md, paddingVertical: space.stack },
  message: { fontSize: 14, lineHeight: 20 },
});
