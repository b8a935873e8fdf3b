import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { type ComponentProps, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '@/constants/theme';
import { t } from '@/i18n';
import { PASSWORD_MIN } from '@/lib/backend/credentials';
import { TextField } from '../ui/Field';
import { IconButton } from '../ui/IconButton';

/** `fresh` is for a password being chosen, so that the phone offers to make and keep one. */
export function PasswordField({ fresh, ...props }: ComponentProps<typeof TextField> & { fresh: boolean }) {
  const [shown, setShown] = useState(false);
  const [middle, setMiddle] = useState<number>(sizes.control);
  return (
    <View>
      <TextField
        secureTextEntry={!shown}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete={fresh ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        hint={fresh ? t('account.passwordHint', { min: PASSWORD_MIN }) : undefined}
        onLayout={({ nativeEvent: { layout } }) => setMiddle(layout.y + layout.height / 2)}
        style={styles.input}
        {...props}
      />
      <IconButton
        icon={shown ? EyeOff : Eye}
        label={t(shown ? 'account.hidePassword' : 'account.showPassword')}
        onPress={() => setShown(!shown)}
        style={[styles.toggle, { top: middle - sizes.touch / 2 }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { paddingRight: sizes.control },
  toggle: { position: 'absolute', right: space.xs },
});
