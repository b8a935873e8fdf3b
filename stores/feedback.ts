import { create } from 'zustand';

interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface Toast {
  id: number;
  message: string;
  tone: 'green' | 'amber' | 'red';
}

interface Feedback {
  toasts: Toast[];
  question: (Question & { answer(yes: boolean): void }) | null;
}

const MOST_TOASTS = 3;
let lastId = 0;

export const useFeedback = create<Feedback>(() => ({ toasts: [], question: null }));

/** Green confirms, amber rewards, red reports a failure and stays longer. */
export function toast(message: string, tone: Toast['tone'] = 'green') {
  const id = ++lastId;
  useFeedback.setState(({ toasts }) => ({
    toasts: [...toasts.filter((shown) => shown.message !== message), { id, message, tone }].slice(
      -MOST_TOASTS,
    ),
  }));
}

export const dismissToast = (id: number) =>
  useFeedback.setState(({ toasts }) => ({ toasts: toasts.filter((shown) => shown.id !== id) }));

/** Asks in the app's own dialog. A newer question answers an open one with no. */
export function confirm(question: Question): Promise<boolean> {
  useFeedback.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (yes: boolean) => {
      useFeedback.setState({ question: null });
      resolve(yes);
    };
    useFeedback.setState({ question: { ...question, answer } });
  });
}
