import { t } from '@/i18n';
import { DiaryPane } from '../diary/DiaryPane';
import { SectionedScreen } from '../shell/SectionedScreen';

export function LogScreen() {
  return (
    <SectionedScreen
      title={t('common.tabs.log')}
      sections={[{ value: 'diary', label: t('diary.title'), Pane: DiaryPane }]}
    />
  );
}
