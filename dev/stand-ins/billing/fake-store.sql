-- Lets any signed-in owner grant themselves Premium. The launcher applies it to the local
-- Supabase that it starts. It must never become a migration.
create or replace function public.fake_store_record(plan_id text, paid_until timestamptz) returns void
language sql security definer set search_path = ''
as $$
  insert into public.entitlements (user_id, plan, expires_at)
  values (auth.uid(), plan_id, paid_until)
  on conflict (user_id) do update set plan = excluded.plan, expires_at = excluded.expires_at;
$$;

revoke all on function public.fake_store_record from public, anon;
grant execute on function public.fake_store_record to authenticated;

notify pgrst, 'reload schema';
