import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** Real photos, recordings and tracks cannot be shipped. Tests use them where a copy is at hand. */
const FOLDER = path.resolve(process.env.OUTSIDE_DATA ?? '../shared/data');

export function outsideFile(name: string): string | undefined {
  const file = path.join(FOLDER, name);
  return existsSync(file) ? file : undefined;
}

export function outsideCases<Case>(kind: string): Case[] {
  const file = outsideFile(`${kind}/cases.jsonl`);
  return file
    ? readFileSync(file, 'utf8')
        .trim()
        .split('\n')
        .map((line) => JSON.parse(line))
    : [];
}
