import { t } from '@/i18n';
import { confirm } from '@/stores/feedback';
import { useAction } from './useAction';

/** An action that erases something, once the owner has agreed to it. */
export const useDelete = <Args extends unknown[]>(
  question: { title: string; message: string; confirmLabel?: string },
  erase: (...args: Args) => Promise<unknown>,
) =>
  useAction(async (...args: Args) => {
    if (await confirm({ confirmLabel: t('common.delete'), destructive: true, ...question }))
      await erase(...args);
  });
