import type { ReactNode } from 'react';
import { Linking, Text as Span, StyleSheet } from 'react-native';
import Markdown, { MarkdownIt, type RenderFunction, type RenderRules } from 'react-native-markdown-display';
import { colors, fonts, space, tones } from '@/constants/theme';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { confirm } from '@/stores/feedback';
import { Column, Row } from '../ui/Layout';
import { Text, textStyles } from '../ui/Text';

/** A link's words can hide where it goes, so the address is shown first. */
function WebLink({ address, children }: { address: string; children: ReactNode }) {
  const open = useAction(async () => {
    if (await confirm({ title: t('chat.link.title'), message: address, confirmLabel: t('chat.link.open') }))
      await Linking.openURL(address);
  });
  return (
    <Span role="link" style={styles.link} onPress={() => void open.run()}>
      {children}
    </Span>
  );
}

const link: RenderFunction = ({ key, attributes: { href } }, children) =>
  /^https?:\/\/\S{1,300}$/i.test(href) ? (
    <WebLink key={key} address={href}>
      {children}
    </WebLink>
  ) : (
    <Span key={key}>{children}</Span>
  );

const rules: RenderRules = {
  // Loading an image would call whatever address a reply names.
  image: () => null,
  link,
  blocklink: (node, ...rest) => <Text key={node.key}>{link(node, ...rest)}</Text>,
  textgroup: ({ key }, children) => (
    <Text key={key} selectable>
      {children}
    </Text>
  ),
  list_item: ({ key, index }, children, [list]) => (
    <Row key={key} align="flex-start">
      <Text tone="teal" style={styles.marker}>
        {list?.type === 'ordered_list' ? `${Number(list.attributes.start ?? 1) + index}.` : '•'}
      </Text>
      <Column grow gap="xs">
        {children}
      </Column>
    </Row>
  ),
};

const parser = MarkdownIt({ typographer: true });

export function ReplyText({ markdown }: { markdown: string }) {
  return (
    <Markdown markdownit={parser} rules={rules} style={styles} mergeStyle={false}>
      {markdown}
    </Markdown>
  );
}

const heading = { ...textStyles.heading, fontSize: 18, lineHeight: 24 };
const code = {
  ...textStyles.figure,
  padding: space.sm,
  borderRadius: space.sm,
  backgroundColor: colors.well,
};

const styles = StyleSheet.create({
  body: { gap: space.stack },
  paragraph: {},
  heading1: heading,
  heading2: heading,
  heading3: heading,
  heading4: textStyles.strong,
  heading5: textStyles.strong,
  heading6: textStyles.strong,
  strong: { fontFamily: fonts.medium, color: colors.white },
  link: { color: tones.violet.text, textDecorationLine: 'underline' },
  bullet_list: { gap: space.sm },
  ordered_list: { gap: space.sm },
  marker: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  blockquote: {
    gap: space.sm,
    paddingLeft: space.stack,
    borderLeftWidth: 2,
    borderColor: tones.teal.outline,
  },
  code_inline: { fontFamily: fonts.mono },
  code_block: code,
  fence: code,
  hr: { height: 1, backgroundColor: colors.line },
  table: {},
  thead: { fontFamily: fonts.medium },
  tr: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.line },
});
