import { scans } from './scans';

export const diary = {
  title: 'Diary',
  today: 'Today',
  yesterday: 'Yesterday',
  filter: 'Show',
  filters: { all: 'All', scan: 'Scans', note: 'Notes', walk: 'Walks' },
  kinds: { ...scans.kinds, note: 'Note', walk: 'Walk' },
  walked: '{{distance}} in {{duration}}',
  empty: {
    all: { title: 'The diary is empty', message: 'Scans, walks and notes appear here.' },
    scan: { title: 'No scans yet', message: 'Each scan that you save appears here.' },
    note: { title: 'No notes yet', message: 'Write down what you notice, to see it change over time.' },
    walk: { title: 'No walks yet', message: 'Each finished walk appears here with its mood.' },
  },
  tryScan: 'Try a scan',
  goToWalks: 'Go to Walks',
  note: {
    add: 'Add a note',
    addTitle: 'New note',
    editTitle: 'Edit note',
    prompt: 'What did you notice about {{name}}?',
    length: '{{used, number}} of {{max, number}} characters',
    tooLong: 'Use {{max, number}} characters or fewer. This has {{used, number}}.',
    missing: 'Write a few words first.',
    mood: 'Mood (optional)',
    added: 'Note saved. +{{xp}} XP',
    updated: 'Note updated.',
    deleteTitle: 'Delete this note?',
    deleted: 'Note deleted.',
  },
};
