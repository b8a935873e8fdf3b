import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, space, tones } from '@/constants/theme';
import { dismissToast, useFeedback } from '@/stores/feedback';
import { Dialog } from '../ui/Dialog';
import { Toast } from '../ui/Toast';

export function Feedback() {
  const { toasts, question } = useFeedback();
  const insets = useSafeAreaInsets();
  const newest = toasts.at(-1);
  return (
    <>
      {newest && (
        <View style={[styles.place, { top: insets.top + space.sm }]}>
          <View style={[styles.toasts, { borderColor: tones[newest.tone].outline }]}>
            {toasts.map(({ id, ...toast }) => (
              <Toast key={id} {...toast} onDone={() => dismissToast(id)} />
            ))}
          </View>
        </View>
      )}
      {question && <Dialog {...question} />}
    </>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  // One panel over the header holds them all, so that several at once still leave the screen in view.
  toasts: {
    width: '100%',
    maxWidth: sizes.column - 2 * space.md,
    gap: space.sm,
    padding: space.md,
    borderRadius: radii.control,
    borderWidth: 1,
    backgroundColor: colors.pressed,
  },
});
