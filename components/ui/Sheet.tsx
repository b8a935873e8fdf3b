import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Animated, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, space } from '@/constants/theme';
import { t } from '@/i18n';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { useSpring } from './motion';
import { OverlayOutlet } from './Overlay';
import { ScrollArea } from './Screen';
import { Text } from './Text';

interface Props {
  title: string;
  onClose: () => unknown;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Springs up when mounted; unmount it to close it. */
export function Sheet({ title, onClose, footer, children }: Props) {
  const insets = useSafeAreaInsets();
  const translateY = useSpring(1).interpolate({ inputRange: [0, 1], outputRange: [320, 0] });
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={() => void onClose()}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + space.lg }]}>
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => void onClose()}
        />
        <Animated.View style={[styles.sheet, { paddingBottom: insets.bottom, transform: [{ translateY }] }]}>
          <Row style={styles.header}>
            <Text variant="heading" role="heading" aria-level={2} grow>
              {title}
            </Text>
            <IconButton icon={X} label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollArea>{children}</ScrollArea>
          {footer && (
            <Column gap="sm" style={styles.footer}>
              {footer}
            </Column>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
      <OverlayOutlet />
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.column,
    alignSelf: 'center',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  header: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.stack },
  footer: { paddingHorizontal: space.gutter, paddingTop: space.xs, paddingBottom: space.md },
});
