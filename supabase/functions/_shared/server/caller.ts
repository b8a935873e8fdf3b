import { createClient, isAuthRetryableFetchError } from '@supabase/supabase-js';
import { Refusal } from './refusal.ts';

export type Tier = 'free' | 'premium';

function isProjectKey(key: string): boolean {
  const publishable: Record<string, string> = JSON.parse(Deno.env.get('SUPABASE_PUBLISHABLE_KEYS') ?? '{}');
  return key === Deno.env.get('SUPABASE_ANON_KEY') || Object.values(publishable).includes(key);
}

/** Checks the key and any token. The tier comes from the entitlement row, never from the request. */
export async function tierOfCaller(headers: Headers): Promise<Tier> {
  const key = headers.get('apikey');
  if (!key || !isProjectKey(key)) throw new Refusal('bad_key');

  const token = headers.get('authorization')?.replace(/^Bearer\s+/i, '');
  if (!token || token === key) return 'free';

  const supabase = createClient(Deno.env.get('SUPABASE_URL') ?? '', key, {
    auth: { persistSession: false, autoRefreshToken: false },
    global: { headers: { Authorization: `Bearer ${token}` } },
  });
  // The SDK throws on a token that it cannot parse.
  const { data, error } = await supabase.auth.getClaims(token).catch(() => ({ data: null, error: null }));
  if (isAuthRetryableFetchError(error)) throw new Refusal('server_error', 'auth unreachable');
  if (!data?.claims.sub) throw new Refusal('bad_token');

  const entitlement = await supabase
    .from('entitlements')
    .select('user_id')
    .eq('user_id', data.claims.sub)
    .gt('expires_at', new Date().toISOString());
  if (entitlement.error) throw new Refusal('server_error', 'entitlement unreadable');
  return entitlement.data.length > 0 ? 'premium' : 'free';
}
