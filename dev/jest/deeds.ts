import { write } from '@/lib/db';
import { reward } from '@/lib/progress/reward';
import { insertDeed } from '../node/deeds';

/** Saves a deed with its reward, as the app does. */
export const doDeed = (deed, dogId, at = Date.now()) =>
  write(async (sql) => {
    await insertDeed[deed](sql, dogId, Number(new Date(at)));
    await reward(sql, dogId, deed);
  });

export async function doDeeds(count, deed, dogId, at = (_index) => Date.now()) {
  for (let index = 0; index < count; index++) await doDeed(deed, dogId, at(index));
}
