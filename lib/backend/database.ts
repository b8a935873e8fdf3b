import type { PostgrestSingleResponse, SupabaseClient } from '@supabase/supabase-js';
import { Failure } from '../failure';
import { supabase } from './client';
import { withDeadline } from './deadline';
import { ACCOUNT_TIMEOUT_MS, noConnection, withSession } from './session';

type Query<T> = (client: SupabaseClient, signal: AbortSignal) => PromiseLike<PostgrestSingleResponse<T>>;

/** Asks the server's database as the signed-in owner. Throws only `Failure`s. */
export const queryAsOwner = <T>(query: Query<T>): Promise<T> =>
  withDeadline(ACCOUNT_TIMEOUT_MS, (signal) =>
    withSession(async (session) => {
      if (session === 'signed_out') throw new Failure('signed_out');
      if (session === 'unknown') throw await noConnection();
      const { data, error, status } = await query(supabase(), signal);
      if (!error) return data;
      if (status === 0) throw await noConnection();
      throw new Failure(status === 401 ? 'bad_token' : 'server_error', error);
    }),
  );
