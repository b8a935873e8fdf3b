import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { type ComponentRef, useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';
import type { DogForm } from '@/hooks/useDogForm';
import { t } from '@/i18n';
import { EARLIEST_BIRTH_DATE, SEXES } from '@/lib/dogs/profile';
import { useToday } from '@/stores/today';
import { Button } from '../ui/Button';
import { DateTimeField } from '../ui/DateTimeField';
import { Field, TextField } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Layout';
import { Segmented } from '../ui/Segmented';
import { AnatomyFields } from './AnatomyFields';
import { BreedField } from './BreedField';
import { DogPhoto } from './DogPhoto';

export function DogFields({ form: { values, errors, set, choosePhoto } }: { form: DogForm }) {
  const today = useToday();
  const nameInput = useRef<ComponentRef<typeof TextInput>>(null);

  // The name may have scrolled out of sight by the time the form is saved.
  useEffect(() => {
    if (errors.name) nameInput.current?.focus();
  }, [errors.name]);

  return (
    <Column gap="gutter">
      <Row gap="stack">
        <DogPhoto uri={values.photoUri} />
        <Button
          grow
          variant="secondary"
          icon={ImagePlus}
          label={t(values.photoUri ? 'dogs.changePhoto' : 'dogs.addPhoto')}
          busy={choosePhoto.busy}
          onPress={choosePhoto.run}
        />
        {values.photoUri && (
          <IconButton icon={X} label={t('dogs.removePhoto')} onPress={() => set({ photoUri: null })} />
        )}
      </Row>
      <TextField
        ref={nameInput}
        label={t('dogs.name')}
        hint={t('dogs.optional')}
        error={errors.name}
        value={values.name}
        onChangeText={(name) => set({ name })}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <BreedField
        error={errors.breed}
        value={values.breed ?? ''}
        onChange={(breed) => set({ breed: breed || null })}
      />
      <DateTimeField
        optional
        yearFirst
        mode="date"
        label={t('dogs.birthDate')}
        error={errors.birthDate}
        min={EARLIEST_BIRTH_DATE}
        max={today}
        value={values.birthDate}
        onChange={(birthDate) => set({ birthDate })}
      />
      <Field label={t('dogs.sex')}>
        <Segmented
          label={t('dogs.sex')}
          choices={SEXES.map((value) => ({ value, label: t(`dogs.sexes.${value}`) }))}
          value={values.sex}
          onChange={(sex) => set({ sex })}
        />
      </Field>
      <AnatomyFields anatomy={values} onChange={set} />
    </Column>
  );
}
