import type { ComponentRef } from 'react';
import { Platform, type ScrollView, TextInput } from 'react-native';
import { space } from '@/constants/theme';

/** For when the keyboard has shrunk a scrolling area. A browser does this by itself. */
export function revealFocusedField(scroller: ComponentRef<typeof ScrollView> | null) {
  if (Platform.OS === 'web') return;
  const field = TextInput.State.currentlyFocusedInput();
  const area = scroller?.getNativeScrollRef();
  if (!field || !area?.contains(field)) return;
  // The field's hint or error is under it.
  const covered = field.getBoundingClientRect().bottom + space.xl - area.getBoundingClientRect().bottom;
  if (covered > 0) scroller?.scrollTo({ y: area.scrollTop + covered });
}
