import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { t } from '@/i18n';
import { saveQuestion } from '@/lib/chat/records';
import type { Dog } from '@/lib/dogs/profile';
import type { Emergency } from '@/lib/triage/emergency';
import { triage } from '@/lib/triage/triage';
import { requestReply, useAsking } from '@/stores/chat';
import { QUESTION_MAX } from '@shared/contracts/chat';
import { useAction } from './useAction';
import { useAllowance } from './useAllowance';

const tooLong = (text: string) => text.trim().length > QUESTION_MAX;

/** The message being written, and sending it. With no `conversationId`, sending begins a conversation. */
export function useComposer(
  dog: Dog,
  conversationId: string | null | undefined,
  onSent: (conversationId: string) => void,
  initialDraft = '',
) {
  const [draft, setDraft] = useState(initialDraft);
  const [unsentEmergency, setUnsentEmergency] = useState<Emergency | null>(null);
  const allowance = useAllowance('chatMessages');
  const waiting = useAsking(({ status }) => status === 'waiting');

  async function deliver(content: string, emergency: Emergency | null) {
    if (!content.trim() || tooLong(content)) return false;
    // No Paywall may cover the vet banner.
    const hasRoom = await (emergency ? allowance.hasRoom() : allowance.admit());
    if (!hasRoom && !emergency) return false;
    const thread = { dogId: dog.id, conversationId: conversationId ?? randomUUID() };
    const question = await saveQuestion({ ...thread, content, emergency });
    if (hasRoom) void requestReply(question, dog);
    setDraft((typed) => (typed === content ? '' : typed));
    onSent(thread.conversationId);
    return true;
  }

  const { run: send, busy } = useAction(async (content: string) => {
    const emergency = triage(content, dog.name);
    let sent = false;
    try {
      sent = await deliver(content, emergency);
    } finally {
      setUnsentEmergency(sent ? null : emergency);
    }
  });

  return {
    draft,
    setDraft,
    send,
    busy: busy || waiting,
    error: tooLong(draft) ? t('common.tooLong', { max: QUESTION_MAX }) : undefined,
    /** Found in a draft that was too long or could not be stored. It gets the banner all the same. */
    unsentEmergency: draft ? unsentEmergency : null,
  };
}
