begin;
create extension if not exists pgtap with schema extensions;
set local search_path = public, extensions;
select plan(16);

\set subscriber 00000000-0000-4000-8000-000000000001
\set lapsed 00000000-0000-4000-8000-000000000002
\set newcomer 00000000-0000-4000-8000-000000000003

insert into auth.users (id) values (:'subscriber'), (:'lapsed'), (:'newcomer');
insert into entitlements values
  (:'subscriber', 'yearly', now() + interval '1 year'),
  (:'lapsed', 'monthly', now() - interval '1 day');

select tables_are('public', array['entitlements'], 'the entitlement is the only table');
select set_eq(
  $$select proname::text from pg_proc
    where pronamespace = 'public'::regnamespace and has_function_privilege('authenticated', oid, 'execute')$$,
  array['delete_account'],
  'an owner can call no other function'
);

set local role anon;
select throws_ok('select * from entitlements', '42501', null, 'signed out, nothing can be read');
select throws_ok('select delete_account()', '42501', null, 'signed out, nothing can be deleted');

set local role authenticated;
set local request.jwt.claim.sub = :'newcomer';
select is_empty('select * from entitlements', 'another owner''s row cannot be read');
select throws_ok(
  $$insert into entitlements values (auth.uid(), 'yearly', 'infinity')$$,
  '42501', null, 'an owner cannot grant themselves Premium'
);

set local request.jwt.claim.sub = :'lapsed';
select results_eq('select plan from entitlements', array['monthly'], 'an owner reads their own row alone');
select throws_ok($$update entitlements set expires_at = 'infinity'$$, '42501', null, 'an owner cannot extend it');
select throws_ok('delete from entitlements', '42501', null, 'an owner cannot delete a row');
select throws_ok('truncate entitlements', '42501', null, 'an owner cannot empty the table');
select throws_ok(
  format('delete from auth.users where id = %L', :'subscriber'),
  '42501', null, 'an owner cannot delete someone else'
);
select throws_ok(format('select delete_account(%L)', :'subscriber'), '42883', null, 'nor name someone else');
select lives_ok('select delete_account()', 'an owner can delete their own account');

set local request.jwt.claim.sub = '';
select lives_ok('select delete_account()', 'a token that names nobody is harmless');

reset role;
select set_eq(
  format('select id from auth.users where id in (%L, %L, %L)', :'subscriber', :'lapsed', :'newcomer'),
  array[:'subscriber', :'newcomer']::uuid[],
  'only the caller''s account went'
);
select set_eq(
  format('select user_id from entitlements where user_id in (%L, %L)', :'subscriber', :'lapsed'),
  array[:'subscriber']::uuid[],
  'only the caller''s entitlement went'
);

select * from finish();
rollback;
