import { type ComponentRef, Fragment, useRef } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useGrowingList } from '@/hooks/useGrowingList';
import { t } from '@/i18n';
import { latestMessages, PAGE_SIZE } from '@/lib/chat/records';
import type { Dog } from '@/lib/dogs/profile';
import { Button } from '../ui/Button';
import { Column } from '../ui/Layout';
import { useReducedMotion } from '../ui/motion';
import { ScrollArea } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Question, Reply } from './Bubbles';
import { Unanswered } from './Unanswered';
import { VetBanner } from './VetBanner';

/** How much of the latest question stays in view above what follows it. */
const QUESTION_IN_VIEW = 80;

/** Scrolls to the start of an answer and not to its end, so a long reply never pushes the vet banner away. */
function useFollowAnswer() {
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const followed = useRef('');
  const still = useReducedMotion();

  function follow(questionId: string, { nativeEvent: { layout } }: LayoutChangeEvent) {
    // Earlier messages that load above it move the answer without changing it.
    const answer = `${questionId} ${Math.round(layout.height)}`;
    if (!layout.height || followed.current === answer) return;
    const animated = !still && followed.current !== '';
    followed.current = answer;
    scroller.current?.scrollTo({ y: Math.max(0, layout.y - QUESTION_IN_VIEW), animated });
  }
  return { scroller, follow };
}

export function Messages({ dog, conversationId }: { dog: Dog; conversationId: string }) {
  const thread = { dogId: dog.id, conversationId };
  const { rows, showMore } = useGrowingList(['chat', 'messages', thread], PAGE_SIZE, (count) =>
    latestMessages(thread, count),
  );
  const { scroller, follow } = useFollowAnswer();
  const messages = [...(rows ?? [])].reverse();
  const lastQuestion = rows?.find(({ role }) => role === 'user');

  return (
    <ScrollArea ref={scroller}>
      {!rows && <Skeleton heights={[48, 180]} />}
      {showMore && <Button variant="quiet" label={t('chat.showEarlier')} onPress={showMore} />}
      {messages.map((message, index) => {
        // A reply is drawn with its question.
        if (message.role === 'assistant')
          return messages[index - 1]?.role !== 'user' && <Reply key={message.id} {...message} />;
        const next = messages[index + 1];
        return (
          <Fragment key={message.id}>
            <Question {...message} />
            <Column onLayout={(event) => message === lastQuestion && follow(message.id, event)}>
              {message.emergency && <VetBanner emergency={message.emergency} />}
              {next?.role === 'assistant' && <Reply {...next} questionId={message.id} />}
              {!next && <Unanswered question={message} dog={dog} />}
            </Column>
          </Fragment>
        );
      })}
    </ScrollArea>
  );
}
