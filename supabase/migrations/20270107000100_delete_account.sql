-- Takes no argument, so it can only ever delete its caller. The entitlement and sessions cascade.
create function public.delete_account() returns void
language sql security definer set search_path = ''
as $$
  delete from auth.users where id = (select auth.uid());
$$;

revoke all on function public.delete_account() from public, anon;
grant execute on function public.delete_account() to authenticated;
