import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '@/constants/theme';
import { dismissToast, useFeedback } from '@/stores/feedback';
import { Dialog } from '../ui/Dialog';
import { Toast } from '../ui/Toast';

export function Feedback() {
  const { toasts, question } = useFeedback();
  const insets = useSafeAreaInsets();
  return (
    <>
      <View style={[styles.toasts, { top: insets.top + space.stack }]}>
        {toasts.map(({ id, ...toast }) => (
          <Toast key={id} {...toast} onDone={() => dismissToast(id)} />
        ))}
      </View>
      {question && <Dialog {...question} />}
    </>
  );
}

const styles = StyleSheet.create({
  toasts: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    gap: space.sm,
    pointerEvents: 'none',
  },
});
