// Scores the configured model on labelled photos: npm run eval:scanner -- FOLDER
import { globSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isClear } from '@/lib/scans/scan';
import { quantile } from '../bench/measure';
import { scanPhoto } from '../eval/scan';
import { connect } from '../launcher/connect';
import { main } from '../launcher/process';

const USAGE = 'Usage: npm run eval:scanner -- FOLDER, where each subfolder is a label: FOLDER/happy/1.jpg';
/** Under any other label, a clear Happy is false. */
const MAY_BE_HAPPY = ['happy', 'relaxed', 'playful'];

main(async ([folder]) => {
  const cwd = path.resolve(process.env.INIT_CWD ?? '', folder ?? '');
  const photos = folder
    ? globSync('*/*', { cwd })
        .filter((file) => /\.(jpe?g|png|webp|avif)$/i.test(file))
        .sort()
    : [];
  if (photos.length === 0) throw new Error(`No labelled photos found.\n${USAGE}`);
  const { backend } = await connect();
  if (!backend) throw new Error('There is no Supabase to send the photos to.');

  const table: Record<string, Record<string, number>> = {};
  const times: number[] = [];
  for (const [index, photo] of photos.entries()) {
    let scan = await scanPhoto(backend, path.join(cwd, photo));
    if (scan.error === 'rate_limited') {
      console.log('Waiting a minute for the rate limit.');
      await sleep(60_000);
      scan = await scanPhoto(backend, path.join(cwd, photo));
    }
    if (scan.error === 'model_not_configured')
      throw new Error('No model is set. docs/deployment.md shows how to set one.');

    const { reply, ms } = scan;
    const read = !reply ? 'error' : !reply.category ? 'no mood' : isClear(reply) ? reply.category : 'unclear';
    const row = (table[path.dirname(photo).toLowerCase()] ??= {});
    row[read] = (row[read] ?? 0) + 1;
    if (ms) times.push(ms);
    console.log(`${index + 1}/${photos.length} ${photo}: ${scan.error ?? read}`);
  }

  const others = Object.entries(table)
    .filter(([label]) => !MAY_BE_HAPPY.includes(label))
    .map(([, row]) => row);
  const sum = (counts: number[]) => counts.reduce((total, count) => total + count, 0);
  console.log('\nRows are labels, columns are readings.');
  console.table(table);
  console.log(
    `False Happy: ${sum(others.map((row) => row.happy ?? 0))} of ${sum(others.flatMap(Object.values))}`,
  );
  if (times.length === 0) throw new Error('No photo was read.');
  console.log(
    `Latency: median ${Math.round(quantile(times, 0.5))} ms, 95th percentile ${Math.round(quantile(times, 0.95))} ms`,
  );
});
