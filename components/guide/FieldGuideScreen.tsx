import { goBack } from '@/hooks/navigation';
import { t } from '@/i18n';
import { SectionedScreen } from '../shell/SectionedScreen';
import { CuesPane } from './CuesPane';
import { MisreadingsPane } from './MisreadingsPane';
import { MoodsPane } from './MoodsPane';

export function FieldGuideScreen() {
  return (
    <SectionedScreen
      title={t('guide.title')}
      onBack={goBack}
      sections={[
        { value: 'moods', label: t('guide.sections.moods'), Pane: MoodsPane },
        { value: 'cues', label: t('guide.sections.cues'), Pane: CuesPane },
        { value: 'misreadings', label: t('guide.sections.misreadings'), Pane: MisreadingsPane },
      ]}
    />
  );
}
