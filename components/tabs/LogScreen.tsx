import { t } from '@/i18n';
import { DiaryPane } from '../diary/DiaryPane';
import { DogChip } from '../dogs/DogChip';
import { HealthPane } from '../health/HealthPane';
import { InsightsPane } from '../insights/InsightsPane';
import { SectionedScreen } from '../shell/SectionedScreen';
import { WalksPane } from '../walks/WalksPane';

export function LogScreen() {
  return (
    <SectionedScreen
      title={t('common.tabs.log')}
      action={<DogChip />}
      sections={[
        { value: 'diary', label: t('diary.title'), Pane: DiaryPane },
        { value: 'walks', label: t('walks.title'), Pane: WalksPane },
        { value: 'health', label: t('health.title'), Pane: HealthPane },
        { value: 'insights', label: t('insights.title'), Pane: InsightsPane },
      ]}
    />
  );
}
