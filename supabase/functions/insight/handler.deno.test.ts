import assert from 'node:assert/strict';
import { insightReplySchema } from '../_shared/contracts/insight.ts';
import { completion, modelThat, post } from '../_shared/server/testing.ts';
import { insight } from './handler.ts';

const NO_MOODS = { happy: 0, anxious: 0, curious: 0, alert: 0, tired: 0 };
const UNLOGGED = {
  walks: null,
  walkMinutes: null,
  meals: null,
  waterMl: null,
  medications: null,
  vaccines: null,
};

/** A mood for each day, with "-" for none, and a list for each measure that was logged. */
const week = (moods, measures = {}) => ({
  days: moods.split(' ').map((mood, index) => ({
    date: `2027-03-0${index + 1}`,
    diaryEntries: mood === '-' ? 0 : 1,
    moods: mood === '-' ? null : { ...NO_MOODS, [mood]: 1 },
    ...UNLOGGED,
    ...Object.fromEntries(Object.entries(measures).map(([name, values]) => [name, values[index] ?? null])),
  })),
});

const WALKED = week('happy happy tired happy happy anxious alert', {
  walks: [1, 1, 1, 2, 1],
  walkMinutes: [40, 40, 40, 60, 40],
});
const WALK_PATTERN = 'Happy on 4 of 5 walk days, and on 0 of 2 days with no walk logged.';

Deno.test('with no model, the rules answer and say so', async () => {
  assert.deepEqual(insightReplySchema.parse((await post(insight, WALKED)).body), {
    summary: 'Happy was the most common mood: 4 of 7 logged over 7 days. 6 walks came to 220 minutes.',
    correlations: [{ topic: 'walk', text: WALK_PATTERN }],
    suggestions: [
      'Repeat the walks from the good days, and see whether the pattern holds next week.',
      'Log meals and water, so that a change in appetite or thirst shows early.',
    ],
    model: null,
  });
});

const TOO_ALIKE = /too alike/;
for (const [name, request, expected] of [
  ['three days are too thin', week('happy happy - - - - alert', { walks: [1, 1] }), /too thin.*3 of 7 days/],
  [
    'long walks are set against short ones',
    week('happy happy happy alert curious - -', {
      walks: [1, 1, 1, 1, 1],
      walkMinutes: [30, 45, 50, 10, 29],
    }),
    /^Happy on 3 of 3 days with at least 30 minutes of walking, and on 0 of 2 days with under 30/,
  ],
  [
    'a dog walked every day gets its count, with no comparison',
    week('happy happy happy alert happy - -', { walks: [1, 1, 1, 1, 1] }),
    /^Happy on 4 of 5 walk days, with too few other days/,
  ],
  [
    'water is compared between logged days',
    week('tired tired happy curious alert - -', { waterMl: [300, 320, 800, 820, 850] }),
    /^Tired on 2 of 2 days with at most 320 ml of water, and on 0 of 3 days with at least 800 ml/,
  ],
  [
    'unlogged water is not little water',
    week('happy happy tired tired - - -', { waterMl: [800, 820] }),
    TOO_ALIKE,
  ],
  [
    'today’s unfinished meals are not few meals',
    week('happy happy - - - tired tired', { meals: [2, 2, 2, 2, 2, 1, 1] }),
    TOO_ALIKE,
  ],
  [
    'a steady mood goes with nothing',
    week('happy happy happy happy - - -', { walks: [1, 1] }),
    /^No mood went with/,
  ],
]) {
  Deno.test(name, async () => {
    const { correlations } = insightReplySchema.parse((await post(insight, request)).body);
    assert.equal(correlations.length, 1);
    assert.match(correlations[0].text, expected);
  });
}

Deno.test('a model words the summary and suggestions, and cannot touch the patterns', async () => {
  const wording = { summary: 'A good week.', suggestions: ['Keep walking.'] };
  await using _model = modelThat(() => completion({ ...wording, correlations: [], model: null }));
  assert.deepEqual((await post(insight, WALKED)).body, {
    ...wording,
    correlations: [{ topic: 'walk', text: WALK_PATTERN }],
    model: 'small',
  });
});

Deno.test('a model that is set but answers badly is an error, not a quiet switch to rules', async () => {
  await using _model = modelThat(() => completion({ summary: ' ', suggestions: [] }));
  assert.deepEqual((await post(insight, WALKED)).body, { error: { code: 'model_reply_invalid' } });
});

Deno.test('text, a short week or too few entries never reach the model', async () => {
  await using model = modelThat(() => completion({}));
  for (const request of [
    { ...WALKED, name: 'Pip' },
    { days: WALKED.days.map((day) => ({ ...day, note: 'At the park' })) },
    week('happy happy happy'),
    week('happy happy - - - - -'),
  ])
    assert.equal((await post(insight, request)).status, 400);
  assert.equal(model.requests.length, 0);
});
