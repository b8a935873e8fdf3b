import { runSql, startLocalSupabase, supabaseCommand } from '../launcher/supabase';

/** Runs supabase/tests against what the migrations alone make. */
export async function checkDatabase() {
  const { databaseUrl } = await startLocalSupabase({});
  runSql(databaseUrl, 'drop function public.fake_store_record');
  supabaseCommand(['test', 'db'], {}, 'inherit');
}
