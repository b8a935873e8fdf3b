import { z } from 'zod';
import { MOODS } from '@shared/body/vocabulary';
import { BARK_CATEGORIES, measuresSchema } from '@shared/contracts/bark';
import { resultSchema, SITUATIONS } from '@shared/contracts/result';
import { SOURCES } from '../backend/source';
import { chatMessageSchema } from '../chat/message';
import { momentSchema } from '../days';
import { DIARY_MOODS } from '../diary/entry';
import { noteSchema } from '../diary/note';
import { profileSchema } from '../dogs/profile';
import { healthEntrySchema } from '../health/entry';
import { insightSchema } from '../insights/insight';
import { barkCuesSchema } from '../scans/bark';
import { bodyCuesSchema } from '../scans/body';
import { trainingSessionSchema } from '../training/session';
import { markerSchema, pointSchema, walkSchema } from '../walks/walk';

const PHOTO_MAX = 2_000_000;
const WORDS_MAX = 5_000;
const XP_MAX = 1_000_000_000;

const id = z.string();
const edited = { createdAt: momentSchema, updatedAt: momentSchema };

const dogSchema = z.object({
  id: z.uuid(),
  ...profileSchema.shape,
  // A phone whose clock is behind must still open the file.
  birthDate: z.iso.date().nullable(),
  // Nothing but base64 may follow, so no way of drawing the photo can find an address in it.
  photoUri: z
    .string()
    .max(PHOTO_MAX, { abort: true })
    .regex(/^data:image\/jpeg;base64,[A-Za-z0-9+/=]+$/)
    .nullable(),
  xp: z.int().min(0).max(XP_MAX),
  ...edited,
});

const anyScan = z.object({
  id,
  dogId: id,
  confidence: resultSchema.shape.confidence,
  explanation: resultSchema.shape.explanation.max(WORDS_MAX),
  tip: resultSchema.shape.tip.max(WORDS_MAX),
  source: z.enum([...SOURCES, 'guided']),
  situation: z.enum(SITUATIONS).nullable(),
  createdAt: momentSchema,
});
const { pitchHz, durationMs } = measuresSchema.shape;
const scanSchema = z.discriminatedUnion('kind', [
  anyScan.extend({
    kind: z.literal('body'),
    result: z.enum(MOODS),
    cues: bodyCuesSchema,
    pitchHz: z.null(),
    durationMs: z.null(),
  }),
  anyScan.extend({
    kind: z.literal('bark'),
    result: z.enum(BARK_CATEGORIES),
    cues: barkCuesSchema,
    pitchHz,
    durationMs: durationMs.int(),
  }),
]);

const anyEntry = z.object({ id, dogId: id, mood: z.enum(DIARY_MOODS).nullable(), ...edited });
const diaryEntrySchema = z.discriminatedUnion('type', [
  anyEntry.extend({ type: z.literal('note'), refId: z.null(), text: noteSchema.shape.text }),
  anyEntry.extend({ type: z.enum(['scan', 'walk']), refId: z.string(), text: z.null() }),
]);

/** What a row of each exported table may hold. A table comes after the ones it refers to. */
export const rowSchemas = z.object({
  dogs: dogSchema,
  scans: scanSchema,
  walks: walkSchema,
  walk_points: pointSchema,
  markers: markerSchema,
  diary_entries: diaryEntrySchema,
  health_entries: healthEntrySchema,
  insights: insightSchema,
  chat_messages: chatMessageSchema,
  training_sessions: trainingSessionSchema,
  achievements: z.object({ id, unlockedAt: momentSchema }),
});

export const TABLES = rowSchemas.keyof().options;
export type Table = (typeof TABLES)[number];
export type Row<Name extends Table = Table> = z.infer<typeof rowSchemas>[Name];
export type Records = { [Name in Table]: Row<Name>[] };

/** Text in the database, and plain JSON in the file. */
export const JSON_COLUMNS: Partial<Record<Table, string[]>> = {
  scans: ['cues'],
  insights: ['correlations', 'suggestions'],
};
