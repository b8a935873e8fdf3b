import { getModelSetupHint, selectModelFiles, startLlamaServer } from './llama';
import { onPath } from './process';
import { configuredBackend, configuredModel } from './settings';
import { startLocalSupabase } from './supabase';

const report = (supabase: string, model: string) =>
  console.log(`\nSupabase  ${supabase}\nAI model  ${model}\n`);

/** Uses the Supabase in the settings, or else starts a local one, and says which parts are connected. */
export async function connect() {
  const configured = configuredBackend();
  if (configured) {
    report(`${configured.url}, from the settings`, 'whichever that project’s secrets name');
    return { backend: configured };
  }
  if (!onPath('supabase')) {
    report(
      'not set up. Fill in .env, or install the Supabase CLI.',
      'none. Guided readings and all records still work.',
    );
    return {};
  }

  const modelFiles = configuredModel() ? undefined : await selectModelFiles();
  const secrets = modelFiles ? await startLlamaServer(modelFiles) : {};
  try {
    const local = await startLocalSupabase(secrets);
    const model = modelFiles ? `${modelFiles.modelPath}, on llama-server` : configuredModel();
    report(
      `${local.url}, started here`,
      model ?? `none, so the scanner offers guided readings.\n          ${getModelSetupHint()}`,
    );
    return { backend: local, local };
  } catch (error) {
    report(
      `did not start. ${error instanceof Error ? error.message : ''}`,
      'none. Guided readings and all records still work.',
    );
    return {};
  }
}
