import { useEffect } from 'react';
import { t } from '@/i18n';
import { followWins, type Win } from '@/lib/progress/wins';
import { toast } from '@/stores/feedback';

const describe = (win: Win) =>
  'badge' in win
    ? t('achievements.newBadge', { badge: t(`achievements.list.${win.badge}.name`) })
    : t('achievements.newLevel', { name: win.name, level: win.level });

/** Marks a new badge or level with a toast, which takes no tap and leaves by itself. */
export function Celebration() {
  useEffect(() => followWins((win) => toast(describe(win), 'amber')), []);
  return null;
}
