import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { DOG_PHOTO } from '@/constants/limits';
import { jpegUri, pickPhoto, shrinkPhoto } from '@/lib/device/photos';
import { BLANK_PROFILE, type Dog, type Profile, profileSchema } from '@/lib/dogs/profile';
import { saveDog } from '@/lib/dogs/records';
import { changeSettings } from '@/stores/settings';
import { useAction } from './useAction';
import { useForm } from './useForm';

/** Edits a dog, or creates one and makes it the active dog. */
export function useDogForm(dog?: Dog) {
  const [id] = useState(() => dog?.id ?? randomUUID());
  const form = useForm<Profile, Profile>(profileSchema, dog ?? BLANK_PROFILE, async (profile) => {
    await saveDog(id, profile);
    if (!dog) await changeSettings({ activeDogId: id });
  });
  const choosePhoto = useAction(async () => {
    const photo = await pickPhoto();
    if (photo) form.set({ photoUri: jpegUri(await shrinkPhoto(photo, DOG_PHOTO)) });
  });
  return { ...form, choosePhoto };
}

export type DogForm = ReturnType<typeof useDogForm>;
