import { startLlamaServer } from './llama';

test('startLlamaServer rejects a repository name as modelPath', async () => {
  await expect(startLlamaServer({ modelPath: 'owner/model', projectorPath: __filename })).rejects.toThrow(
    'LLAMA_MODEL must be the path of a local GGUF file; received "owner/model".',
  );
});

test('startLlamaServer rejects an empty projectorPath', async () => {
  await expect(startLlamaServer({ modelPath: __filename, projectorPath: '' })).rejects.toThrow(
    'LLAMA_MMPROJ must be the path of a local GGUF file; received "".',
  );
});
