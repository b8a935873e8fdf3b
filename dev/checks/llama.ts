import assert from 'node:assert/strict';
import { TYPICAL_CUES } from '@shared/body/observation';
import { figureSvg } from '../art/figure-svg';
import { scanPhoto } from '../eval/scan';
import { startLlamaServer } from '../launcher/llama';
import { startLocalSupabase } from '../launcher/supabase';
import { outsideFile } from '../outside-data';

/** One photo through the real function and a real llama-server. Random weights prove the protocol only. */
export async function checkLlama() {
  const modelFiles = {
    modelPath: outsideFile('tiny-model/tiny.gguf') ?? '',
    projectorPath: outsideFile('tiny-model/mmproj.gguf') ?? '',
  };
  const backend = await startLocalSupabase(
    await startLlamaServer(modelFiles, ['--chat-template', 'chatml', '--seed', '1']),
  );
  const { reply, error } = await scanPhoto(
    backend,
    figureSvg({ cues: TYPICAL_CUES.happy, width: 768, background: 'green' }),
  );
  assert(reply, `analyze-body answered ${error}`);
  assert.equal(reply.model, 'tiny.gguf');
  console.log(
    `llama-server gave a valid observation of ${JSON.stringify(reply.observation).length} characters.`,
  );
}
