import { useState } from 'react';
import { t } from '@/i18n';
import { suggestBreeds } from '@/lib/dogs/breeds';
import { TextField } from '../ui/Field';
import { Column } from '../ui/Layout';
import { Pill, PillRow } from '../ui/Pill';

interface Props {
  value: string;
  error?: string;
  onChange(breed: string): void;
}

/** Any text is a breed. Suggestions only save typing. */
export function BreedField({ value, error, onChange }: Props) {
  const [suggestions, setSuggestions] = useState<string[]>([]);

  function change(breed: string, next: string[]) {
    onChange(breed);
    setSuggestions(next);
  }

  return (
    <Column gap="xs">
      <TextField
        label={t('dogs.breed')}
        error={error}
        value={value}
        onChangeText={(typed) => change(typed, suggestBreeds(typed))}
        autoCorrect={false}
      />
      {suggestions.length > 0 && (
        <PillRow aria-label={t('dogs.suggestions')}>
          {suggestions.map((breed) => (
            <Pill key={breed} label={breed} onPress={() => change(breed, [])} />
          ))}
        </PillRow>
      )}
    </Column>
  );
}
