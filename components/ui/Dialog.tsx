import { Modal, ScrollView, StyleSheet } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { t } from '@/i18n';
import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  answer(yes: boolean): void;
}

export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel = t('common.cancel'),
  destructive,
  answer,
}: Props) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => answer(false)}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <Column gap="lg" style={styles.dialog}>
          <Column gap="sm">
            <Text variant="heading" role="heading" aria-level={2}>
              {title}
            </Text>
            <Text tone="plain">{message}</Text>
          </Column>
          <Column gap="sm">
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              onPress={() => answer(true)}
            />
            <Button variant="secondary" label={cancelLabel} onPress={() => answer(false)} />
          </Column>
        </Column>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg },
  dialog: {
    width: '100%',
    maxWidth: 360,
    padding: space.lg,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.sheet,
  },
});
