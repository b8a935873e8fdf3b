import { read, write } from '../db';
import { type Dog, type Profile, profileSchema } from './profile';

export const listDogs = () => read((sql) => sql.all<Dog>('SELECT * FROM dogs ORDER BY createdAt, id'));

export function saveDog(id: string, draft: Profile) {
  const changes = { ...profileSchema.parse(draft), updatedAt: Date.now() };
  return write(async (sql) => {
    if (await sql.insert('dogs', { id, ...changes, xp: 0, createdAt: changes.updatedAt })) return;
    const assignments = Object.keys(changes).map((column) => `${column} = ?`);
    await sql.run(`UPDATE dogs SET ${assignments.join()} WHERE id = ?`, ...Object.values(changes), id);
  });
}

/** Foreign keys take every record of the dog with it, and its photo is in its row. */
export const deleteDog = (id: string) => write((sql) => sql.run('DELETE FROM dogs WHERE id = ?', id));
