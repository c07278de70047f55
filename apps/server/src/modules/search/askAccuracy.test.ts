import { expect, it } from 'vitest';
import { seedWeeklyEvents } from '../../../../../dev/server/seed/seedEvents';
import { seedVenues } from '../../../../../dev/server/seed/seedVenues';
import { ASK_QUESTIONS, HELD_OUT_QUESTIONS, TUNING_QUESTIONS } from '../../../test/askQuestions';
import { createTestUser } from '../../../test/fixtures/users';
import { setUpTestServer } from '../../../test/setUpTestServer';

const testContext = setUpTestServer();

async function findMissedQuestions(questions) {
  await seedVenues(testContext.dependencies);
  await seedWeeklyEvents(testContext.dependencies);
  const guest = await createTestUser(testContext);

  const missedQuestions = [];
  for (const [text, expectedNames, coordinates] of questions) {
    const { body } = await guest.post('/ask', { text, ...coordinates });
    const firstNames = body.items.slice(0, 3).map(({ venue }) => venue.name);
    if (!firstNames.some((name) => expectedNames.includes(name))) {
      missedQuestions.push(text);
    }
  }
  return missedQuestions;
}

it.for([
  { name: '60 main', questions: ASK_QUESTIONS, minHitCount: 54 },
  { name: '71 tuning', questions: TUNING_QUESTIONS, minHitCount: 64 },
  { name: '19 held-out', questions: HELD_OUT_QUESTIONS, minHitCount: 13 },
])(
  'has an expected venue in the first three for at least $minHitCount of the $name questions',
  async ({ questions, minHitCount }, { annotate }) => {
    const missedQuestions = await findMissedQuestions(questions);

    const hitCount = questions.length - missedQuestions.length;
    await annotate(`${hitCount} of ${questions.length}; missed ${JSON.stringify(missedQuestions)}`);
    expect(hitCount).toBeGreaterThanOrEqual(minHitCount);
  },
);
