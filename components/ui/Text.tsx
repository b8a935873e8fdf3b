import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, fonts, type Tone, tones } from '@/constants/theme';

export const textStyles = StyleSheet.create({
  hero: { fontFamily: fonts.display, fontSize: 32, lineHeight: 42, color: colors.text },
  title: { fontFamily: fonts.display, fontSize: 24, lineHeight: 32, color: colors.text },
  heading: { fontFamily: fonts.display, fontSize: 20, lineHeight: 27, color: colors.text },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22, color: colors.text },
  strong: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 22, color: colors.text },
  supporting: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19, color: colors.supporting },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17, color: colors.caption },
  capitals: {
    fontFamily: fonts.medium,
    fontSize: 12,
    lineHeight: 17,
    letterSpacing: 1,
    textTransform: 'uppercase',
    color: colors.caption,
  },
  figure: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 19, color: colors.supporting },
  bigFigure: { fontFamily: fonts.mono, fontSize: 22, lineHeight: 30, color: colors.text },
});

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  centred?: boolean;
  /** Takes the spare width of a row, and wraps. */
  grow?: boolean;
}

export function Text({ variant = 'body', tone, centred, grow, style, ...props }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        textStyles[variant],
        grow ? styles.grow : styles.shrink,
        tone && { color: tones[tone].text },
        centred && styles.centred,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  grow: { flex: 1 },
  shrink: { flexShrink: 1 },
});
