// iOS shows a modal only from inside the one in front, and a toast would sit behind any. So toasts
// and questions are drawn by whichever outlet was mounted last.
import { createContext, type ReactNode, use, useEffect, useId } from 'react';
import { create } from 'zustand';

export const OverlayContent = createContext<ReactNode>(null);

const useOutlets = create<{ ids: string[] }>(() => ({ ids: [] }));

export function OverlayOutlet() {
  const id = useId();
  const content = use(OverlayContent);
  useEffect(() => {
    useOutlets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOutlets.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
  }, [id]);
  return useOutlets(({ ids }) => ids.at(-1) === id) ? content : null;
}
