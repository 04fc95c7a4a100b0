import { createSignedInFixture } from '../../../dev/google/create-google-fixture';

test('returns the address and all pages, with the primary calendar first', async () => {
  const { google, calendarSource } = await createSignedInFixture();
  google.pageSize = 1;
  google.addCalendar({
    id: 'a',
    summary: 'Team',
    backgroundColor: '#F4511E',
    accessRole: 'writer',
  });
  expect(await calendarSource.listCalendars()).toEqual({
    accountEmail: 'you@example.com',
    calendars: [
      { id: 'primary', name: 'you@example.com', color: '#4285f4', isOwned: true },
      { id: 'a', name: 'Team', color: '#f4511e', isOwned: false },
    ],
  });
});

test('leaves out a calendar that shows only busy times', async () => {
  const { google, calendarSource } = await createSignedInFixture();
  google.addCalendar({ id: 'a', summary: 'Room', accessRole: 'freeBusyReader' });
  expect((await calendarSource.listCalendars()).calendars).toMatchObject([{ id: 'primary' }]);
});

test("prefers the user's own name for a calendar", async () => {
  const { google, calendarSource } = await createSignedInFixture();
  google.addCalendar({ id: 'a', summary: 'eng-42', summaryOverride: 'My team' });
  expect((await calendarSource.listCalendars()).calendars[1].name).toBe('My team');
});

test('replaces a colour that is not #rrggbb', async () => {
  const { google, calendarSource } = await createSignedInFixture();
  google.addCalendar({ id: 'a', summary: 'Team', backgroundColor: 'red' });
  expect((await calendarSource.listCalendars()).calendars[1].color).toBe('#4285f4');
});

test('fails without a primary entry', async () => {
  const { google, calendarSource } = await createSignedInFixture();
  google.removeCalendar('primary');
  await expect(calendarSource.listCalendars()).rejects.toMatchObject({ code: 'invalidResponse' });
});
