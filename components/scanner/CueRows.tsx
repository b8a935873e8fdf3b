import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet } from 'react-native';
import { t } from '@/i18n';
import type { Part } from '@shared/body/vocabulary';
import { describeCue } from '@shared/body/wording';
import type { Findings } from '@shared/contracts/evidence';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { RowsPanel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  parts: readonly Part[];
  cues: Findings;
  corrected: Part[];
  onCorrect?(part: Part): void;
}

export function CueRows({ parts, cues, corrected, onCorrect }: Props) {
  return (
    <RowsPanel>
      {parts.map((part) => {
        const { value, clear, role } = cues[part];
        const { label, looksLike } = describeCue({ part, value });
        const name = t(`scanner.parts.${part}`);
        const remark = corrected.includes(part)
          ? t('scanner.corrected')
          : !clear && role !== 'hidden' && t('scanner.partlySeen');
        const row = (
          <Row key={part} style={styles.row}>
            <Column grow gap="none">
              <Row wrap>
                <Text variant="capitals">{name}</Text>
                {remark && (
                  <Text variant="caption" tone="amber">
                    {remark}
                  </Text>
                )}
              </Row>
              <Text variant="supporting">
                <Text>{label}</Text> · {looksLike}
              </Text>
            </Column>
            {onCorrect && <Icon icon={Pencil} size={18} />}
          </Row>
        );
        return onCorrect ? (
          <Touchable
            key={part}
            label={null}
            accessibilityHint={t('scanner.correct')}
            onPress={() => onCorrect(part)}
          >
            {row}
          </Touchable>
        ) : (
          row
        );
      })}
    </RowsPanel>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
