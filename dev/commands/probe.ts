// Runs the app's own logic on one JSON object a line: npm run -s probe -- body|bark|walk|triage
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { main } from '../launcher/process';

main(async ([kind = '']) => {
  const kinds = readdirSync('dev/probes').map((file) => path.parse(file).name);
  if (!kinds.includes(kind)) throw new Error(`Usage: npm run -s probe -- ${kinds.join('|')}`);
  const { probe } = await import(`../probes/${kind}.ts`);
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim()) console.log(JSON.stringify(await probe(JSON.parse(line))));
  }
});
