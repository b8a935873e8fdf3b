import { z } from 'zod';
import { t } from '@/i18n';
import { BREED_MAX, DOG_NAME_MAX, EAR_SHAPES, TAIL_SHAPES } from '@shared/contracts/dog';
import { dayOf } from '../days';

export const SEXES = ['f', 'm', 'unknown'] as const;

/** Before any living dog was born, so an earlier date is a mistyped year. */
export const EARLIEST_BIRTH_DATE = '1990-01-01';

export const profileSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, t('dogs.nameMissing'))
    .max(DOG_NAME_MAX, t('common.tooLong', { max: DOG_NAME_MAX })),
  breed: z
    .string()
    .trim()
    .max(BREED_MAX, t('common.tooLong', { max: BREED_MAX }))
    .nullable()
    .transform((breed) => breed || null),
  birthDate: z.iso
    .date(t('dogs.birthYearInvalid'))
    .refine((day) => day >= EARLIEST_BIRTH_DATE, t('dogs.birthYearInvalid'))
    .refine((day) => day <= dayOf(Date.now()), t('dogs.birthDateInvalid'))
    .nullable(),
  sex: z.enum(SEXES),
  /** The JPEG itself, as a data URI, so it lives and dies with the dog's row. */
  photoUri: z.string().startsWith('data:image/jpeg;base64,').nullable(),
  earShape: z.enum(EAR_SHAPES).nullable(),
  tailShape: z.enum(TAIL_SHAPES).nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export interface Dog extends Profile {
  id: string;
  xp: number;
  createdAt: number;
  updatedAt: number;
}

export const BLANK_PROFILE: Profile = {
  name: '',
  breed: null,
  birthDate: null,
  sex: 'unknown',
  photoUri: null,
  earShape: null,
  tailShape: null,
};
