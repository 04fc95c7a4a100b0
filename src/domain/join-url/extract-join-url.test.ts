import { extractJoinUrl } from './extract-join-url.ts';
import invitationCases from './invitation-cases.json';

test.each(invitationCases)('$name', ({ event, expectedJoinUrl }) => {
  expect(extractJoinUrl(event)).toBe(expectedJoinUrl);
});
