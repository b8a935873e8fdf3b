import { useState } from 'react';
import { goBack } from '@/hooks/navigation';
import { useActiveDog } from '@/hooks/useDogs';
import { useBadges } from '@/hooks/useProgress';
import { t } from '@/i18n';
import type { Badge } from '@/lib/progress/records';
import { type Deed, levelOf, XP } from '@/lib/progress/xp';
import { Boundary } from '../shell/Boundary';
import { Column, Row } from '../ui/Layout';
import { ListRow } from '../ui/ListRow';
import { Panel, PanelHeading, RowsPanel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Skeleton } from '../ui/Skeleton';
import { Text } from '../ui/Text';
import { BadgeSheet, BadgeTile } from './Badge';
import { BondMeter } from './BondMeter';

export function AchievementsScreen() {
  const { name, xp } = useActiveDog();
  const { level, nextAt } = levelOf(xp);
  return (
    <Screen title={t('achievements.title')} onBack={goBack}>
      <Column gap="gutter">
        <Panel>
          <PanelHeading label={t('achievements.bondWith', { name })} />
          <BondMeter large xp={xp} />
          <Text variant="supporting">{t('achievements.toNext', { xp: nextAt - xp, level: level + 1 })}</Text>
        </Panel>
        <Boundary>
          <BadgeGrid />
        </Boundary>
        <Column gap="sm">
          <PanelHeading label={t('achievements.earning')} />
          <RowsPanel>
            {(Object.keys(XP) as Deed[]).map((deed) => (
              <ListRow key={deed} label={t(`achievements.deeds.${deed}`)}>
                <Text variant="figure" tone="amber">
                  {t('achievements.gain', { xp: XP[deed] })}
                </Text>
              </ListRow>
            ))}
          </RowsPanel>
        </Column>
      </Column>
    </Screen>
  );
}

function BadgeGrid() {
  const badges = useBadges();
  const [shown, setShown] = useState<Badge | null>(null);
  if (!badges) return <Skeleton heights={[140, 140, 140]} />;
  const unlocked = badges.filter(({ unlockedAt }) => unlockedAt !== null).length;
  return (
    <Column gap="sm">
      <PanelHeading label={t('achievements.badges')}>
        <Text variant="supporting">{t('achievements.tally', { unlocked, total: badges.length })}</Text>
      </PanelHeading>
      <Row wrap align="stretch">
        {badges.map((badge) => (
          <BadgeTile key={badge.id} badge={badge} onPress={() => setShown(badge)} />
        ))}
      </Row>
      {shown && <BadgeSheet badge={shown} onClose={() => setShown(null)} />}
    </Column>
  );
}
