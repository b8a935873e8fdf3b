import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import type { Backend } from './supabase';

/** The shell outranks the files, and a later file outranks an earlier one. */
function settingsFrom(...files: string[]): NodeJS.ProcessEnv {
  return Object.assign(
    {},
    ...files.filter(existsSync).map((file) => parseEnv(readFileSync(file, 'utf8'))),
    process.env,
  );
}

export function configuredBackend(): Backend | undefined {
  const { EXPO_PUBLIC_SUPABASE_URL: url, EXPO_PUBLIC_SUPABASE_ANON_KEY: key } = settingsFrom(
    '.env',
    '.env.local',
  );
  if (!url !== !key)
    throw new Error('Set both EXPO_PUBLIC_SUPABASE_URL and EXPO_PUBLIC_SUPABASE_ANON_KEY, or neither.');
  return url && key ? { url, key } : undefined;
}

/** The model that a local Supabase's functions would ask. */
export function configuredModel(): string | undefined {
  const { AI_BASE_URL, AI_MODEL_SMALL } = settingsFrom('supabase/functions/.env');
  return AI_BASE_URL && AI_MODEL_SMALL ? `${AI_MODEL_SMALL} at ${AI_BASE_URL}` : undefined;
}
