import { globSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { demoMonth } from '@/dev/demo/month';
import { synthBarks } from '@/dev/bark/synth';
import { openApp } from '@/dev/jest/app';
import { t } from '@/i18n';
import { importRecords } from '@/lib/backup/import';
import { measureBark } from '@/lib/bark/measure';
import { handOverPhoto } from '@/stores/capture';
import { useTake } from '@/stores/recording';
import { abandonWalk, startWalk } from '@/stores/walk';

const { records } = demoMonth(Date.now());
const [dog, scan, walk] = [records.dogs[0], records.scans[0], records.walks[0]];
const IDS = { dog: dog.id, scan: scan.id, walk: walk.id };

/** The route, words that only its screen shows, and what must happen before it opens. */
const VISITS = [
  ['/', 'Walk streak'],
  ['/translate?section=body', /^Fit all of Pip/],
  ['/translate?section=bark', 'Visitor'],
  ['/train?section=whistle', '12 kHz'],
  ['/train?section=clicker', 'Leave it'],
  ['/train?section=calming', 'Fireworks'],
  ['/log?section=diary', 'Yesterday'],
  ['/log?section=walks', 'Start Walk'],
  ['/log?section=health', 'Leptospirosis'],
  ['/log?section=insights', 'Generate'],
  ['/chat', /Should I coax him out/],
  ['/achievements', 'Unlocked'],
  [`/ask?dogId=${dog.id}&question=Why`, t('chat.scan.hint')],
  [
    '/bark-reading',
    'Read without AI',
    () => useTake.setState({ take: { recording: measureBark(synthBarks({ seconds: 2 })), situation: null } }),
  ],
  ['/dog/[id]', 'Delete dog'],
  ['/guide', 'Curious'],
  ['/guided', '1 of 6'],
  ['/health-history', /^Salmon kibble/],
  ['/paywall', 'Subscribe'],
  ['/privacy', 'Kept on this phone'],
  ['/reading', t('scans.notRead'), () => handOverPhoto({ uri: 'file:///photo.jpg' })],
  ['/scan/[id]', t('scans.compared.title')],
  ['/settings', 'Export all data'],
  ['/sign-in', 'Email'],
  ['/terms', t('premium.terms.advice.title')],
  ['/walk/[id]', /km$|mi$/],
  ['/walk/live', 'Drop marker', () => startWalk(dog.id)],
  ['/walk/summary/[id]', 'Walk complete'],
  ['/welcome', 'Get started'],
  ['/+not-found', t('common.missing.title')],
];

afterEach(() => jest.restoreAllMocks());

test('every route has a visit', () => {
  const routes = globSync('**/[!_]*.tsx', { cwd: 'app' }).map(
    (file) => `/${file.replace(/\(\w+\)\/|(index)?\.tsx/g, '')}`,
  );
  expect(new Set(VISITS.map(([route]) => route.split('?')[0]))).toEqual(new Set(routes));
});

for (const [route, words, prepare] of VISITS) {
  test(`${route} renders with no warning, and each control has a name`, async () => {
    const warnings = [];
    for (const level of ['warn', 'error'])
      jest.spyOn(console, level).mockImplementation((message) => warnings.push(String(message)));
    await abandonWalk();
    await importRecords(records);
    await prepare?.();
    await openApp(route.replace('[id]', IDS[route.split('/')[1]]), {
      disclaimerAccepted: route !== '/welcome',
    });

    await screen.findAllByText(words);
    expect(screen.queryByText(t('common.fault.title'))).toBeNull();
    for (const control of screen.getAllByRole(/^(button|tab|radio|switch|link)$/))
      expect(control).toHaveAccessibleName();
    // Reads that finish between two of the test's waits are no fault of the screen.
    expect(warnings.filter((message) => !message.includes('not wrapped in act'))).toEqual([]);
  });
}
