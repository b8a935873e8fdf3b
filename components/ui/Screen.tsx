import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { type ComponentRef, type ReactNode, type RefObject, useRef } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '@/constants/theme';
import { t } from '@/i18n';
import { IconButton } from './IconButton';
import { revealFocusedField } from './keyboard';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface Props {
  /** Without one there is no header. */
  title?: string;
  /** Given for a screen that is stacked over the tabs. */
  onBack?: () => unknown;
  /** The tab bar keeps clear of the home bar, so the screen need not. */
  inTabs?: boolean;
  /** Sits at the far end of the header. */
  action?: ReactNode;
  /** Stays under the header. */
  top?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  /** False when the children bring their own `ScrollArea` or list. */
  scroll?: boolean;
  children: ReactNode;
}

/** Owns the insets, the keyboard and scrolling. */
export function Screen({ title, onBack, inTabs, action, top, footer, scroll = true, children }: Props) {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <View
        style={[
          styles.column,
          { paddingTop: insets.top + space.stack, paddingBottom: inTabs ? 0 : insets.bottom },
        ]}
      >
        {title && (
          <Column style={styles.header}>
            <Row gap="stack" style={styles.titleRow}>
              {onBack && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
              <Text
                variant="title"
                role="heading"
                aria-level={1}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                grow
              >
                {title}
              </Text>
              {action && <Row style={styles.action}>{action}</Row>}
            </Row>
            {top}
          </Column>
        )}
        {scroll ? <ScrollArea>{children}</ScrollArea> : <View style={styles.fill}>{children}</View>}
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

type Scroller = ComponentRef<typeof ScrollView>;

export function ScrollArea({ ref, ...props }: ScrollViewProps & { ref?: RefObject<Scroller | null> }) {
  const own = useRef<Scroller>(null);
  const scroller = ref ?? own;
  return (
    <ScrollView
      ref={scroller}
      onLayout={() => revealFocusedField(scroller.current)}
      {...scrollProps}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  header: { paddingHorizontal: space.gutter, paddingBottom: space.stack },
  titleRow: { minHeight: sizes.touch },
  action: { maxWidth: '55%' },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: space.stack, paddingHorizontal: space.gutter, paddingBottom: space.md },
  footer: { paddingHorizontal: space.gutter, paddingVertical: space.stack },
});

/** Spread on a FlatList to give it the page's gutter and gaps. */
export const scrollProps = {
  contentContainerStyle: styles.content,
  keyboardShouldPersistTaps: 'handled',
  // In a browser, the keyboard can scroll only what it can focus.
  tabIndex: Platform.OS === 'web' ? 0 : undefined,
} as const;
