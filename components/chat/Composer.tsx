import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { Keyboard, Platform, StyleSheet, TextInput } from 'react-native';
import { colors, radii, sizes, tones } from '@/constants/theme';
import type { useComposer } from '@/hooks/useComposer';
import { t } from '@/i18n';
import { useAnnounce } from '../ui/announce';
import { inputStyles } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { VetBanner } from './VetBanner';

export function Composer({
  draft,
  setDraft,
  send,
  busy,
  error,
  unsentEmergency,
}: ReturnType<typeof useComposer>) {
  const [focused, setFocused] = useState(false);
  useAnnounce(error);

  function submit() {
    // On a small phone the keyboard would hide the vet banner and the reply.
    Keyboard.dismiss();
    return send(draft);
  }

  return (
    <>
      {unsentEmergency && <VetBanner emergency={unsentEmergency} />}
      <Row style={styles.row}>
        <TextInput
          multiline
          aria-label={t('chat.message')}
          placeholder={t('chat.placeholder')}
          placeholderTextColor={colors.caption}
          value={draft}
          onChangeText={setDraft}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          keyboardAppearance="dark"
          selectionColor={tones.violet.text}
          maxFontSizeMultiplier={2}
          style={[
            inputStyles.box,
            inputStyles.text,
            styles.input,
            focused && inputStyles.focused,
            error ? inputStyles.invalid : null,
          ]}
        />
        <IconButton
          filled
          icon={ArrowUp}
          label={t('chat.send')}
          aria-busy={busy}
          disabled={!draft.trim()}
          onPress={submit}
          style={styles.send}
        />
      </Row>
      {error && (
        <Text variant="supporting" tone="red" role="alert">
          {error}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    maxHeight: 140,
    paddingTop: 14,
    paddingBottom: 14,
    lineHeight: 22,
    // A phone's field grows with its text unasked.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  send: { width: sizes.control, height: sizes.control, borderRadius: radii.control },
});
