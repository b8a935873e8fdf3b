import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, space } from '@/constants/theme';
import { t } from '@/i18n';
import { breedAndAge } from '@/lib/dogs/age';
import type { Dog } from '@/lib/dogs/profile';
import { BondMeter } from '../achievements/BondMeter';
import { DogPhoto } from '../dogs/DogPhoto';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { QuickActions } from './QuickActions';

/** On a narrower screen, the level and the XP do not fit on one line beside the photo. */
const ROOMY_WIDTH = 375;
const SHORT_NAME = 14;

export function DogCard({ dog }: { dog: Dog }) {
  const { width, fontScale } = useWindowDimensions();
  const roomy = width / fontScale >= ROOMY_WIDTH;
  const about = breedAndAge(dog);
  return (
    <Panel style={styles.card}>
      <Row gap="md">
        <Touchable
          label={t('home.editDog', { name: dog.name })}
          onPress={() => router.navigate(`/dog/${dog.id}`)}
        >
          <DogPhoto uri={dog.photoUri} size={roomy ? 84 : 64} />
          <View style={styles.pencil}>
            <Icon icon={Pencil} size={12} />
          </View>
        </Touchable>
        <Column grow gap="sm">
          <Column gap="none">
            <Text
              variant={dog.name.length > SHORT_NAME ? 'heading' : 'title'}
              role="heading"
              aria-level={2}
              maxFontSizeMultiplier={1.4}
            >
              {dog.name}
            </Text>
            {about ? <Text variant="supporting">{about}</Text> : null}
          </Column>
          {roomy && <BondMeter xp={dog.xp} />}
        </Column>
      </Row>
      {!roomy && <BondMeter xp={dog.xp} />}
      <QuickActions />
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  pencil: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xs,
    padding: 6,
    borderRadius: radii.round,
    borderWidth: 2,
    borderColor: colors.panel,
    backgroundColor: colors.line,
  },
});
