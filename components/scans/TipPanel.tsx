import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';

export function TipPanel({ tip, children }: { tip: string; children?: ReactNode }) {
  return (
    <Panel>
      <Row gap="stack" align="flex-start">
        <Icon icon={Lightbulb} tone="plain" />
        <Text grow>{tip}</Text>
      </Row>
      {children}
    </Panel>
  );
}
