import { differenceInMonths } from 'date-fns/differenceInMonths';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import { t } from '@/i18n';
import { CLEAR_CONFIDENCE } from '@shared/contracts/result';
import { read } from '../db';
import type { Dog } from '../dogs/profile';
import { bodyCuesSchema } from '../scans/body';
import { type Finding, isClear } from '../scans/scan';

const RECENT_SCAN_DAYS = 7;

export const ageInMonths = ({ birthDate }: Dog) =>
  birthDate === null ? null : Math.max(0, differenceInMonths(Date.now(), parseISO(birthDate)));

function stageOfLife(months: number | null) {
  if (months === null) return 'adult';
  if (months < 6) return 'puppy';
  if (months < 18) return 'adolescent';
  return months < 96 ? 'adult' : 'senior';
}

/** A question about the latest clear scan, if it is recent, and three for the dog's age. */
export async function suggestPrompts(dog: Dog) {
  const scan = await read((sql) =>
    sql.get<Pick<Finding, 'result'>>(
      'SELECT result FROM scans WHERE dogId = ? AND createdAt > ? AND confidence >= ? ORDER BY createdAt DESC LIMIT 1',
      dog.id,
      subDays(Date.now(), RECENT_SCAN_DAYS).getTime(),
      CLEAR_CONFIDENCE,
    ),
  );
  const stage = stageOfLife(ageInMonths(dog));
  const forAge = (['behaviour', 'health', 'nutrition'] as const).map((topic) => ({
    topic,
    text: t(`chat.prompts.${stage}.${topic}`),
  }));
  return scan ? [{ topic: 'scan' as const, text: t(`chat.prompts.scan.${scan.result}`) }, ...forAge] : forAge;
}

/** Puts a result into words, with its doubt and its warnings, since the behaviourist cannot see the scan. */
export function questionAbout(finding: Finding): string {
  const { kind, result, explanation, situation } = finding;
  const flags = kind === 'body' ? bodyCuesSchema.parse(finding.cues).flags : undefined;
  return [
    t(`chat.scan.${kind}`, { mood: t(`common.moods.${result}`) }),
    !isClear(finding) && t('chat.scan.unclear'),
    explanation,
    flags?.giveSpace && t('chat.scan.giveSpace'),
    flags?.seeVet &&
      t('chat.scan.sign', { sign: t(`scanner.concerns.${flags.seeVet.concern}.sign`).toLowerCase() }),
    situation && t('chat.scan.situation', { situation: t(`scans.situations.${situation}`).toLowerCase() }),
    t('chat.scan.question'),
  ]
    .filter(Boolean)
    .join(' ');
}
