import type { BottomTabBarProps } from 'expo-router/js-tabs';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, space, tones } from '@/constants/theme';
import { t } from '@/i18n';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export const TABS = [
  { name: 'index', icon: House },
  { name: 'translate', icon: ScanEye },
  { name: 'train', icon: GraduationCap },
  { name: 'log', icon: NotebookText },
  { name: 'chat', icon: MessageCircle },
] as const;

export function TabBar({ state, navigateToTab, insets }: BottomTabBarProps) {
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" aria-label={t('common.tabBar')} style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          const selected = route === state.routes[state.index];
          const color = selected ? tones.violet.text : colors.caption;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={selected}
              label={t(`common.tabs.${name}`)}
              onPress={() => route && navigateToTab(route.key)}
              style={styles.tab}
            >
              <Icon icon={icon} color={color} size={22} />
              <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.15} style={{ color }}>
                {t(`common.tabs.${name}`)}
              </Text>
              <View style={[styles.dot, selected && { backgroundColor: color }]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.sheet,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: sizes.column },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: space.sm },
  dot: { width: 4, height: 4, borderRadius: radii.round },
});
