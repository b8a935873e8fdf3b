import { t } from '@/i18n';
import { levelOf } from '@/lib/progress/xp';
import { Column, Row } from '../ui/Layout';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

export function BondMeter({ xp, large }: { xp: number; large?: boolean }) {
  const { level, nextAt, share } = levelOf(xp);
  const label = t('achievements.level', { level });
  return (
    <Column gap={large ? 'sm' : 'xs'}>
      <Row wrap spread gap={large ? 'sm' : 'none'} align="baseline">
        <Text variant={large ? 'title' : 'supporting'} tone="amber">
          {label}
        </Text>
        <Text variant="figure">{t('achievements.xp', { xp, nextAt })}</Text>
      </Row>
      <ProgressBar label={label} share={share} />
    </Column>
  );
}
