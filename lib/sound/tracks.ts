/** The first track of each group is free. */
export const TRACK_GROUPS = [
  { group: 'storm', tracks: ['noise', 'rain', 'surf', 'strings'] },
  { group: 'fireworks', tracks: ['fan', 'brook', 'train', 'harp'] },
  { group: 'separation', tracks: ['piano', 'heartbeat', 'lullaby', 'breath'] },
] as const;

export type Track = (typeof TRACK_GROUPS)[number]['tracks'][number];

export const isFree = (track: Track) => TRACK_GROUPS.some(({ tracks }) => tracks[0] === track);
