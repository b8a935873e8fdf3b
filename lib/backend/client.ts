import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import { z } from 'zod';
import { STORAGE_NAME } from '@/constants/storage';
import { Failure } from '../failure';

export const SESSION_KEY = `${STORAGE_NAME}.session`;

const settingsSchema = z.object({ url: z.url({ protocol: /^https?$/ }), key: z.string().trim().min(1) });

let client: SupabaseClient | undefined;

function connect() {
  const { data: settings } = settingsSchema.safeParse({
    url: process.env.EXPO_PUBLIC_SUPABASE_URL,
    key: process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY,
  });
  if (!settings) throw new Failure('not_set_up');
  return createClient(settings.url, settings.key, {
    // A request renews an expired session itself, so no timer need run between requests.
    auth: {
      storage: AsyncStorage,
      storageKey: SESSION_KEY,
      autoRefreshToken: false,
      detectSessionInUrl: false,
    },
  });
}

/** Made on first use. Fails with `not_set_up` when the URL or the key is missing. */
export const supabase = (): SupabaseClient => (client ??= connect());

/** The next request starts afresh from the stored session. */
export function discardClient() {
  void client?.auth.dispose();
  client = undefined;
}
