import { t } from '@/i18n';
import { DogChip } from '../dogs/DogChip';
import { SectionedScreen } from '../shell/SectionedScreen';
import { CalmingPane } from '../train/CalmingPane';
import { ClickerPane } from '../train/ClickerPane';
import { WhistlePane } from '../train/WhistlePane';

export function TrainScreen() {
  return (
    <SectionedScreen
      title={t('common.tabs.train')}
      action={<DogChip />}
      sections={[
        { value: 'whistle', label: t('train.whistle.title'), Pane: WhistlePane },
        { value: 'clicker', label: t('train.clicker.title'), Pane: ClickerPane },
        { value: 'calming', label: t('train.calming.title'), Pane: CalmingPane },
      ]}
    />
  );
}
