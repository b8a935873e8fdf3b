import { router } from 'expo-router';
import Trophy from 'lucide-react-native/icons/trophy';
import { goBack } from '@/hooks/navigation';
import { t } from '@/i18n';
import { XP } from '@/lib/progress/xp';
import { MOOD_LOOKS, MoodTag } from '../scans/MoodTag';
import { Button } from '../ui/Button';
import { DogFigure } from '../ui/figure/DogFigure';
import { Column, Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Tag } from '../ui/Tag';
import { Text } from '../ui/Text';
import { WalkMap } from './map/WalkMap';
import { SavedWalk, type SavedWalkProps } from './SavedWalk';
import { WalkFigures } from './WalkFigures';

function Summary({ walk, route, markers, dog }: SavedWalkProps) {
  return (
    <Screen
      title={t('walks.summary.title')}
      footer={
        <Row align="stretch">
          <Button grow variant="secondary" label={t('walks.summary.done')} onPress={goBack} />
          <Button grow label={t('walks.summary.open')} onPress={() => router.replace(`/walk/${walk.id}`)} />
        </Row>
      }
    >
      <Panel>
        <Row>
          <Column grow gap="sm">
            <Column gap="none">
              <Text variant="heading" numberOfLines={1}>
                {dog.name}
              </Text>
              <Text variant="supporting">{t('walks.summary.saved')}</Text>
            </Column>
            <Row wrap>
              {walk.mood && <MoodTag mood={walk.mood} />}
              <Tag tone="amber" icon={Trophy} label={t('walks.summary.xp', { xp: XP.walk })} />
            </Row>
          </Column>
          <DogFigure cues={walk.mood ? MOOD_LOOKS[walk.mood].pose : {}} anatomy={dog} width={112} />
        </Row>
      </Panel>
      <WalkFigures distanceM={walk.distanceM} movingS={walk.movingS} />
      <WalkMap route={route} markers={markers} />
    </Screen>
  );
}

export const WalkSummaryScreen = () => <SavedWalk as={Summary} />;
