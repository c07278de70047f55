import { expect, it } from 'vitest';
import { seedWeeklyEvents } from '../../../../../dev/server/seed/seedEvents';
import { seedVenues } from '../../../../../dev/server/seed/seedVenues';
import { ASK_QUESTIONS } from '../../../test/askQuestions';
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

it('has an expected venue in the first three for at least 54 of 60 questions', async () => {
  const missedQuestions = await findMissedQuestions(ASK_QUESTIONS);

  const hitCount = ASK_QUESTIONS.length - missedQuestions.length;
  expect(hitCount, `Missed: ${missedQuestions.join('; ')}`).toBeGreaterThanOrEqual(54);
});
