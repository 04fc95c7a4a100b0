import { selectMeetingsAfterUpsert } from './select-meetings';

const REVIEW = { id: 'a', calendarId: 'primary', startMs: 1, updatedAtMs: 0, deletedAtMs: null };
const DEMO = { ...REVIEW, id: 'b', startMs: 2 };

test('orders a moved meeting by its new start', () => {
  const moved = { ...REVIEW, startMs: 3 };
  expect(selectMeetingsAfterUpsert([REVIEW, DEMO], [moved])).toEqual([DEMO, moved]);
});

test("keeps another calendar's copy of a deleted row", () => {
  const copy = { ...REVIEW, calendarId: 'team' };
  const deleted = { ...REVIEW, deletedAtMs: 5 };
  expect(selectMeetingsAfterUpsert([REVIEW, copy], [deleted])).toEqual([copy]);
});
