import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { colors, radii, space, tones } from '@/constants/theme';
import { t } from '@/i18n';
import type { ChatMessage } from '@/lib/chat/message';
import { useAsking } from '@/stores/chat';
import { SourceTag } from '../scans/SourceTag';
import { useAnnounce } from '../ui/announce';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { useBreath } from '../ui/motion';
import { Panel, tint } from '../ui/Panel';
import { Text } from '../ui/Text';
import { ReplyText } from './ReplyText';

export function Question({ content }: ChatMessage) {
  return (
    <View style={styles.question}>
      <Text selectable style={styles.questionText}>
        {content}
      </Text>
    </View>
  );
}

/** Only a real model gets the sparkle. */
function FromBehaviourist({ sparkle, children }: { sparkle?: boolean; children: ReactNode }) {
  const tone = sparkle ? 'teal' : 'plain';
  return (
    <Row align="flex-start">
      <View style={[styles.avatar, tint(tone)]}>
        <Icon icon={sparkle ? Sparkles : MessageCircle} tone={tone} size={15} />
      </View>
      {children}
    </Row>
  );
}

export function Reply({ content, source, questionId }: ChatMessage & { questionId?: string }) {
  const fresh = useAsking((asking) => questionId !== undefined && asking.questionId === questionId);
  useAnnounce(fresh ? t('chat.replied') : undefined);
  return (
    <FromBehaviourist sparkle={source === 'ai'}>
      <Panel role="article" aria-label={t('chat.reply')} style={[styles.bubble, styles.reply]}>
        {source && source !== 'ai' && (
          <Row>
            <SourceTag source={source} />
          </Row>
        )}
        <ReplyText markdown={content} />
        <Text variant="caption" style={styles.disclaimer}>
          {t('common.disclaimer')}
        </Text>
      </Panel>
    </FromBehaviourist>
  );
}

export function Writing() {
  const opacity = useBreath();
  return (
    <FromBehaviourist>
      <Panel role="progressbar" aria-label={t('chat.writing')} style={styles.bubble}>
        <Row gap="xs">
          {[0, 1, 2].map((dot) => (
            <Animated.View key={dot} style={[styles.dot, { opacity }]} />
          ))}
        </Row>
      </Panel>
    </FromBehaviourist>
  );
}

const styles = StyleSheet.create({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space.md,
    paddingVertical: space.stack,
    borderRadius: radii.panel,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.violetFill,
  },
  questionText: { color: colors.white },
  avatar: { padding: 6, borderRadius: radii.round, borderWidth: 1 },
  bubble: { padding: space.md, borderTopLeftRadius: space.xs },
  reply: { flex: 1 },
  disclaimer: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.line },
  dot: { width: 7, height: 7, borderRadius: radii.round, backgroundColor: tones.teal.text },
});
