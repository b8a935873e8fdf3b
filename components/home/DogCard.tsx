import { router } from 'expo-router';
import ScanEye from 'lucide-react-native/icons/scan-eye';
import { t } from '@/i18n';
import { describeAge } from '@/lib/dogs/age';
import type { Dog } from '@/lib/dogs/profile';
import { levelOf } from '@/lib/progress/xp';
import { DogPhoto } from '../dogs/DogPhoto';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Layout';
import { Panel } from '../ui/Panel';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function DogCard({ dog }: { dog: Dog }) {
  const { level, nextAt, share } = levelOf(dog.xp);
  const about = [dog.breed, dog.birthDate && describeAge(dog.birthDate)].filter(Boolean).join(' · ');
  return (
    <Panel>
      <Row gap="md">
        <Touchable
          label={t('home.editDog', { name: dog.name })}
          onPress={() => router.push(`/dog/${dog.id}`)}
        >
          <DogPhoto uri={dog.photoUri} />
        </Touchable>
        <Column grow gap="xs">
          <Text variant="title" numberOfLines={2}>
            {dog.name}
          </Text>
          {about ? <Text variant="supporting">{about}</Text> : null}
          <Row wrap spread>
            <Text variant="supporting" tone="amber">
              {t('home.level', { level })}
            </Text>
            <Text variant="figure">{t('home.xp', { xp: dog.xp, nextAt })}</Text>
          </Row>
          <ProgressBar label={t('home.level', { level })} share={share} />
        </Column>
      </Row>
      <Button
        icon={ScanEye}
        label={t('home.scan')}
        onPress={() => router.navigate('/translate?section=body')}
      />
    </Panel>
  );
}
