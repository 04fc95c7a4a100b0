import { extractJoinUrl } from './extract-join-url.ts';
import invitationCases from './invitation-cases.json';

const ZOOM = 'https://zoom.us/j/80000000001';
const MEET = 'https://meet.google.com/abc-defg-hij';
const AGENDA = 'https://docs.example.com/agenda';
const STREAM = 'https://www.youtube.com/live/Example01';

const extractFromDescription = (description) => extractJoinUrl({ description });
const buildConference = (...entryPoints) => ({ conferenceData: { entryPoints } });

describe('invitations', () => {
  test.each(invitationCases)('$name', ({ event, expectedJoinUrl }) => {
    expect(extractJoinUrl(event)).toBe(expectedJoinUrl);
  });
});

describe('ranking', () => {
  test.each([
    [
      'skips a video entry point that is not http(s)',
      { ...buildConference({ entryPointType: 'video', uri: 'zoommtg://j' }), hangoutLink: MEET },
      MEET,
    ],
    [
      'skips malformed entry points',
      buildConference(null, 7, { entryPointType: 'video' }, { entryPointType: 'video', uri: ZOOM }),
      ZOOM,
    ],
    ['skips a hangoutLink that is not http(s)', { hangoutLink: 'data:,x', location: ZOOM }, ZOOM],
    ['ignores a field of the wrong type', { location: [MEET], description: ZOOM }, ZOOM],
    ['ignores the title', { summary: ZOOM }, null],
    ['prefers a call to a stream in the location', { location: STREAM, description: ZOOM }, ZOOM],
    ['prefers a stream to another link in a field', { description: `${AGENDA} ${STREAM}` }, STREAM],
    ['prefers the location to a later stream', { location: AGENDA, description: STREAM }, AGENDA],
    [
      'adds the scheme to a call link in the location',
      { location: 'Room 4 (meet.google.com/abc-defg-hij)', description: AGENDA },
      MEET,
    ],
    ['ignores another host without a scheme', { location: 'www.example.com/office' }, null],
    ['skips a URL over the length limit', { location: `${ZOOM}?${'a'.repeat(2048)}` }, null],
    [
      'prefers a self-hosted Skype for Business call to another link',
      { description: `${AGENDA} https://meet.example.com/meet/mira/AB12CD34` },
      'https://meet.example.com/meet/mira/AB12CD34',
    ],
  ])('%s', (_, event, expectedUrl) => {
    expect(extractJoinUrl(event)).toBe(expectedUrl);
  });

  test.each([
    'https://zoom.us/u/abCD12',
    'https://zoom.us/test',
    'https://support.zoom.us/hc/articles/201362193',
    'https://zoom.us/rec/share/Example',
    'https://explore.zoom.us/de/privacy',
    'https://zoom.us/meeting/Example/ics?icsToken=1',
    'https://meet.google.com/',
    'https://meet.google.com/tel/abc-defg-hij?pin=1',
    'https://tel.meet/abc-defg-hij?pin=1',
    'https://teams.microsoft.com/l/channel/19%3aExample',
    'https://dialin.teams.cloud.microsoft/1?id=2',
    'https://www.webex.com/msteams?confid=1',
    'https://example.webex.com/example/globalcallin.php?MTID=m1',
    'https://meet.jit.si/static/dialInInfo.html?room=Example',
    'https://global.gotomeeting.com/install/100000001',
    'https://www.bluejeans.com/numbers',
    'https://chime.aws/dialinnumbers/',
    'https://whereby.com/information/tos',
    'https://help.doxy.me/en/articles/1',
    'https://app.slack.com/client/T1/C1',
  ])('ranks the information page %s below a call', (url) => {
    expect(extractFromDescription(`${url} ${ZOOM}`)).toBe(ZOOM);
  });

  test.each([
    'https://notzoom.us/j/1',
    'https://zoom.us-login.example/j/1',
    'https://zoom.us@example.com/j/1',
    'https://zoom.us:443@example.com/j/1',
    'https://example.com\\@zoom.us/j/1',
    'https://example.com#@zoom.us/j/1',
    'https://example.com/zoom.us/j/1',
    'https://example.com/?next=https://zoom.us/j/1',
    'https://z\u043e\u043em.us/j/1',
    'https://meet-google.com/abc-defg-hij',
    'https://google.com.example.com/url?q=https://zoom.us/j/1',
    'https://safelinks.protection.outlook.com.example.com/?url=https%3A%2F%2Fzoom.us%2Fj%2F1',
  ])('ranks the lookalike %s below a call', (url) => {
    expect(extractFromDescription(`${url} ${MEET}`)).toBe(MEET);
  });
});

describe('URL boundaries', () => {
  test.each([
    'Join at "URL", please.',
    "Join at 'URL'/phone.",
    'Is it URL?!',
    'See URL...',
    'See URL… later',
    'Use URL—not the phone',
    'Use “URL”.',
    'Use ‘URL’.',
    'Einwahl: „URL“.',
    'Einwahl: »URL«, danke',
    '¿Entramos en URL? ¡Vamos!',
    '¡Usa «URL»!',
    'Lien\u00a0: «\u00a0URL\u00a0»',
    'Rejoignez URL\u202f!',
    'Collegati all’indirizzo ‹URL›;',
    'Acesse (link: URL).',
    '请点击URL加入会议',
    '会议链接：URL。请准时',
    '链接URL，密码123456',
    '（URL）',
    '【URL】',
    '《URL》、「备用」',
    '链接URL？谢谢！',
    '链接\u3000URL\u3000密码',
    '会议URL(密码 123456)',
    'Join URL🎉',
    '[URL]',
    '{URL}',
    '((URL))',
    'Meeting url(URL)',
    '[Join](URL)',
    '[Join](URL "Weekly")',
    '[URL](URL)',
    '**URL**',
    '_URL_',
    '~~URL~~',
    '`URL`',
    '<URL|Join>',
    'URL;Room 4',
    'URL,Room 4',
    `${AGENDA},URL`,
    `${AGENDA}(URL)`,
    `议程${AGENDA}，会议URL`,
    'URL\\nPasscode: 1',
    '\u202aURL\u202c',
    '\u200bURL\u200b',
  ])('reads only the URL of %j', (template) => {
    expect(extractFromDescription(template.replaceAll('URL', ZOOM))).toBe(ZOOM);
  });

  test.each([
    'HTTPS://ZOOM.US/J/80000000001',
    `${ZOOM}?pwd=a+b/c_d-`,
    `${ZOOM}?pwd=abc_`,
    `${ZOOM}?pwd=YWJj==`,
    `${ZOOM}?pwd=a&copy=1&reg=2#success`,
    'https://zoom.us:443/j/80000000001',
    'https://meet.jit.si/Besprechung-Müller',
    'https://meet.jit.si/产品周会2027',
    'https://teams.microsoft.com/l/meetup-join/19:m_A@thread.v2/0?context={"Tid":"a","Oid":"b"}',
    'https://teams.microsoft.com/l/meetup-join/19:m_A@thread.v2/0?context=%7B%22a%22,%22b%22%7D',
    'https://wiki.example.com/Review_(2027)',
    'https://maps.example.com/?q=Berlin,Germany&ids[]=1',
    "https://example.com/mira's-room",
    'http://[2001:db8::1]:8080/room',
  ])('keeps all of %s', (url) => {
    expect(extractFromDescription(`Join (${url}).`)).toBe(url);
  });

  test.each([
    'https://',
    'https://...',
    'http:/zoom.us/j/1',
    'https:///room',
    '以https://开头的链接',
  ])('finds no URL in %j', (description) => {
    expect(extractFromDescription(description)).toBeNull();
  });
});

describe('HTML', () => {
  const url = `${ZOOM}?pwd=a&b=1`;

  test.each([
    ['a single-quoted href', `<a href='${ZOOM}?pwd=a&amp;b=1'>Join</a>`],
    ['an unquoted href', `<A HREF=${url} target=_blank>Join</A>`],
    ['an href with spaces', `<a href=" ${url} ">Join</a>`],
    ['an href that includes following Chinese text', `<a href="${url}，密码">Join</a>`],
    ['the label of a tracking link', `<a href="https://click.example.com/1">${url}</a>`],
    ['numeric entities', `${ZOOM}?pwd&#61;a&#x26;b=1`],
    ['an escaped scheme', 'https&#58;&#x2F;&#x2F;zoom.us/j/80000000001?pwd=a&amp;b=1'],
    ['an ampersand escaped twice', `${ZOOM}?pwd=a&amp;amp;b=1`],
    ['escaped angle brackets', `Join&lt;${url}&gt;now`],
    ['escaped quotes', `&quot;${url}&quot; or &laquo;${MEET}&raquo;`],
    ['an escaped apostrophe', `&#39;${url}&#39;`],
    ['a URL after an escaped space', `${AGENDA}&nbsp;${url}`],
    ['wbr elements', 'https://<wbr>zoom.us/j/800<WBR/>00000001?<wbr />pwd=a&amp;<u></u>b=1'],
    ['zero-width characters', 'https://zoom\u200b.us/j/800\ufeff000\u00ad00001?pwd=a&#8203;&b=1'],
  ])('reads %s', (_, description) => {
    expect(extractFromDescription(description)).toBe(url);
  });

  test('keeps the trailing punctuation of an href', () => {
    expect(extractFromDescription(`<a href="${ZOOM}?pwd=a.">Join</a>`)).toBe(`${ZOOM}?pwd=a.`);
  });

  test.each([
    '<img alt="" src="https://cdn.example.com/logo.png">',
    '<html xmlns:m="http://schemas.example.com/omml">',
    '<td style="background: url(https://cdn.example.com/a.png)">',
    '<!DOCTYPE html PUBLIC "-//W3C//DTD XHTML 1.0//EN" "http://www.w3.org/TR/xhtml1.dtd">',
  ])('does not take %s for a link', (markup) => {
    expect(extractFromDescription(markup + AGENDA)).toBe(AGENDA);
  });
});
