import AsyncStorage from '@react-native-async-storage/async-storage';
import { createClient, type SupabaseClient } from '@supabase/supabase-js';
import { z } from 'zod';
import { STORAGE_NAME } from '@/constants/storage';
import { Failure } from '../failure';

const settings = z.object({ url: z.url({ protocol: /^https?$/ }), key: z.string().trim().min(1) }).safeParse({
  url: process.env.EXPO_PUBLIC_SUPABASE_URL,
  key: process.env.EXPO_PUBLIC_SUPABASE_ANON_KEY,
}).data;

let client: SupabaseClient | undefined;

/** Fails with `not_set_up` when the URL or the key is missing. */
export function supabase(): SupabaseClient {
  if (!settings) throw new Failure('not_set_up');
  return (client ??= createClient(settings.url, settings.key, {
    auth: { storage: AsyncStorage, storageKey: `${STORAGE_NAME}.session`, detectSessionInUrl: false },
  }));
}
