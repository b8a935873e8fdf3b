import { useAllowance } from '@/hooks/useAllowance';
import { t } from '@/i18n';
import { Tag } from '../ui/Tag';

export function MessagesLeft() {
  const { unlimited, left, limit } = useAllowance('chatMessages');
  if (left === undefined) return null;
  const label = unlimited ? t('chat.unlimited') : t('chat.left', { left, limit });
  return <Tag tone={unlimited || left ? 'plain' : 'amber'} label={label} />;
}
