import { triage } from '@/lib/triage/triage';
import type { ModelRequest } from '../server';

const URGENT = `**Call your vet or an emergency clinic now.**

- Say what happened, when, and what your dog weighs.
- Keep your dog quiet on the way.
- Give no food or medicine unless the vet tells you to.`;

const GENERAL = `Dogs repeat whatever pays off, so start by rewarding what you want to see.

1. **Pick one small step** that your dog can already manage.
2. **Mark it and reward it** within a second or two.
3. **Keep it short.** Three minutes, a few times a day, is plenty.

If this began suddenly, ask your vet to rule out pain.`;

const BY_TOPIC: [RegExp, string][] = [
  [
    /anxious|scared|afraid|firework|storm|alone/i,
    `Go at your dog’s pace. Fear fades with distance and choice.

1. **Offer a retreat**, such as a covered bed in a quiet room.
2. **Start small**, at a level where your dog still takes food.
3. **Build up slowly**, and step back at a yawn or a lip lick.

When did you first notice it?`,
  ],
  [
    /feed|food|diet|treat|hungry|weight/i,
    `Judge by your dog’s shape more than by the bowl.

- You should **feel the ribs** easily and see a waist from above.
- **Weigh each meal**, and keep to the same times.
- Keep treats to about **a tenth** of the day’s food.

Your vet can set a target weight.`,
  ],
];

/** One of four samples, picked by a word in the last paragraph. */
export function answer({ messages }: ModelRequest) {
  const question = String(messages.at(-1)?.content).split('\n\n').at(-1) ?? '';
  if (triage(question)) return { urgent: true, reply: URGENT };
  return { urgent: false, reply: BY_TOPIC.find(([topic]) => topic.test(question))?.[1] ?? GENERAL };
}
