import { serveApp } from '../launcher/expo';
import { main } from '../launcher/process';
import { startLocalSupabase } from '../launcher/supabase';
import { startStandInModel } from '../model/server';

main(async (args) => {
  const model = await startStandInModel({ delayMs: 1200 });
  const backend = await startLocalSupabase(model.secrets);
  console.log(`\nSupabase  ${backend.url}, started here\nAI model  a stand-in that gives sample answers\n`);
  await serveApp({ backend, standIns: ['demo', 'billing', 'location'] }, args);
});
