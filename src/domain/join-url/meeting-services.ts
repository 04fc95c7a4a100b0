export interface MeetingService {
  /** Short enough for a "Join <name>" button. */
  name: string;
  /** Each entry also covers its subdomains. */
  domains: readonly string[];
  /** Matches the path, query and fragment of a join URL, and not of a help or dial-in page. */
  joinPattern: RegExp;
  /** A video site. Its links rank below calls, because they are often background material. */
  isStream?: true;
}

/** Any path on a host that serves only calls, except Jitsi's dial-in page. */
const ROOM = /^\/(?!(?:[^/]+\/)?static\/)(?:#\/?)?[^/?#]/;

/** Any path on a host that also serves the vendor's website, except its usual pages. */
const WEBSITE_ROOM =
  /^\/(?!(?:about|apps?|blog|contact|docs|downloads?|faq|features|help|information|install|legal|login|pricing|privacy|signin|signup|support|terms)(?:[/?#.]|$))[^/?#]/i;

/** For a service whose rooms are subdomains. */
const ANY_RESOURCE = /^/;

function defineService(name: string, domains: string, joinPattern: RegExp): MeetingService {
  return { name, domains: domains.split(' '), joinPattern };
}

// One service a line, so that the list reads as a table.
// prettier-ignore
export const MEETING_SERVICES: readonly MeetingService[] = [
  defineService('Google Meet', 'meet.google.com', /^\/(?:_meet\/)?(?:[a-z]{3}-[a-z]{4}-[a-z]{3}(?![a-z])|[a-z]{10}(?:[/?#]|$)|lookup\/.)/i),
  defineService('Google Meet', 'stream.meet.google.com', /^\/stream\/./i),
  defineService('Google Meet', 'g.co', /^\/meet\/./i),
  defineService('Hangouts', 'hangouts.google.com', /^\/(?:call|group|hangouts)\/./i),
  defineService('Google Duo', 'duo.app.goo.gl', ROOM),
  defineService('Zoom', 'zoom.us zoom.com zoom.com.cn zoom.de zoom-x.us zoom-x.com zoom-x.com.cn zoom-x.de zoomgov.com', /^\/(?:(?:[jsw]|ej)\/\w|(?!u\/)[a-z]{1,2}\/\d{5}|my\/.|wc\/(?:join\/)?\d|(?:webinar|meeting)\/(?:register\/.|\d)|join\?.*confno=)/i),
  defineService('Zoom', 'reclaim.ai', /^\/z\/./i),
  defineService('Zoom', 'zm.page', ANY_RESOURCE),
  defineService('Zhumu', 'zhumu.com', /^\/(?:j|wc\/join)\/\d/i),
  defineService('Teams', 'teams.microsoft.com teams.microsoft.us teams.live.com teams.cloud.microsoft teams.microsoftonline.cn', /^\/(?:(?:(?:_|v2\/)(?:\?[^#]*)?#\/)?(?:l\/meetup-join\/.|meet\/\d)|dl\/launcher\/launcher\.html\?.*type=meet)/i),
  defineService('Teams', 'events.teams.microsoft.com', /^\/event\/./i),
  defineService('Skype', 'join.skype.com', ROOM),
  defineService('Skype', 'meet.lync.com', ROOM),
  defineService('Webex', 'webex.com webex.com.cn', /^\/(?:(?:[\w-]+\/){1,2}[egjk]\.php\?.*MTID=|(?:meet|join)\/.|wbxmjs\/joinservice\/.|webappng\/sites\/[\w.-]+\/meeting\/.|weblink\/register\/.)/i),
  defineService('GoTo Meeting', 'meet.goto.com gotomeet.me', ROOM),
  defineService('GoTo Meeting', 'gotomeeting.com app.goto.com', /^\/(?:(?:join|meeting)\/.|\?meetingId=\d)/i),
  defineService('GoTo Webinar', 'gotowebinar.com', /^\/(?:join|register|rt)\/./i),
  defineService('GoTo Training', 'gototraining.com', /^\/(?:join|r)\/./i),
  defineService('Jitsi', 'meet.jit.si', ROOM),
  defineService('8x8', '8x8.vc', ROOM),
  defineService('RingCentral', 'ringcentral.com', /^\/(?:j|join|my|conf\/on|webinar)\/./i),
  defineService('BlueJeans', 'bluejeans.com', /^\/(?!numbers|premium-numbers)[^/?#]/i),
  defineService('Demio', 'event.demio.com', ROOM),
  defineService('join.me', 'join.me', WEBSITE_ROOM),
  defineService('Whereby', 'whereby.com', WEBSITE_ROOM),
  defineService('Dialpad', 'uberconference.com meetings.dialpad.com', WEBSITE_ROOM),
  defineService('Blizz', 'go.blizz.com', ROOM),
  defineService('TeamViewer', 'go.teamviewer.com', ROOM),
  defineService('VSee', 'vsee.com', WEBSITE_ROOM),
  defineService('StarLeaf', 'meet.starleaf.com', ROOM),
  defineService('VooV', 'voovmeeting.com', /^\/(?:dm|dw|p|s)\/./i),
  defineService('腾讯会议', 'meeting.tencent.com', /^\/(?:dm|dw|p|s)\/./i),
  defineService('Lifesize', 'call.lifesizecloud.com', /^\/(?!otherways)[^/?#]/i),
  defineService('Around', 'around.co', WEBSITE_ROOM),
  defineService('Jam', 'jam.systems', ROOM),
  defineService('Discord', 'discord.gg', ROOM),
  defineService('Discord', 'discord.com discordapp.com', /^\/(?:channels|events|invite)\/./i),
  defineService('Collaborate', 'bbcollab.com', ROOM),
  defineService('CoScreen', 'join.coscreen.co', ROOM),
  defineService('oVice', 'ovice.in', ANY_RESOURCE),
  defineService('oVice', 'ovice.com', WEBSITE_ROOM),
  defineService('Preply', 'preply.com', WEBSITE_ROOM),
  defineService('Demodesk', 'demodesk.com', WEBSITE_ROOM),
  defineService('Chorus', 'go.chorus.ai', ROOM),
  defineService('Gong', 'join.gong.io', ROOM),
  defineService('SuitConference', 'conference.istesuit.com', ROOM),
  defineService('Doxy.me', 'doxy.me', WEBSITE_ROOM),
  defineService('Meetecho', 'meetings.conf.meetecho.com', ROOM),
  defineService('Proton Meet', 'meet.proton.me', /^\/join\/./i),
  defineService('Chime', 'chime.aws', /^\/(?:meetings\/)?\d/i),
  defineService('Workplace', 'workplace.com', /^\/(?:groupcall|meet)\/./i),
  defineService('FaceTime', 'facetime.apple.com', /^\/join[/?#]./i),
  defineService('Vonage', 'meetings.vonage.com', /^\/(?:\d{9}|\?room_token=)/i),
  defineService('Vowel', 'vowel.com', /^\/#\/g\/./i),
  defineService('Lark', 'vc.larksuite.com', /^\/j\/\d/i),
  defineService('Feishu', 'vc.feishu.cn', /^\/j\/\d/i),
  defineService('DingTalk', 'meeting.dingtalk.com', /^\/j\/./i),
  defineService('Luma', 'lu.ma luma.com', /^\/join\/./i),
  defineService('UserZoom', 'go.userzoom.com', /^\/participate\/./i),
  defineService('Venue', 'app.venue.live', /^\/app\/./i),
  defineService('Teemyco', 'app.teemyco.com', /^\/room\/./i),
  defineService('Zoho Cliq', 'cliq.zoho.eu cliq.zoho.com cliq.zoho.in', /^\/meetings\/./i),
  defineService('Zoho Meeting', 'meeting.zoho.com meeting.zoho.eu meeting.zoho.in', /^\/(?:meeting\/)?join\?./i),
  defineService('Slack', 'app.slack.com', /^\/huddle\/./i),
  defineService('Gather', 'gather.town', /^\/app\/./i),
  defineService('Pop', 'pop.com', /^\/j\/./i),
  defineService('Livestorm', 'app.livestorm.com app.livestorm.co', WEBSITE_ROOM),
  defineService('Tuple', 'tuple.app', /^\/c\/./i),
  defineService('Pumble', 'meet.pumble.com', ROOM),
  defineService('Cal Video', 'cal.com', /^\/video\/./i),
  defineService('LiveKit', 'livekit.io', /^\/rooms\/./i),
  defineService('StreamYard', 'streamyard.com', /^\/(?:(?:guest|watch)\/)?[a-z0-9]{8,13}(?:[/?#]|$)/i),
  defineService('Riverside', 'riverside.com riverside.fm', /^\/studio\/./i),
  defineService('kMeet', 'kmeet.infomaniak.com', ROOM),
  defineService('Signal', 'signal.link', /^\/call\/./i),
  defineService('WhatsApp', 'call.whatsapp.com', /^\/(?:video|voice)\/./i),
  defineService('Element Call', 'call.element.io', ROOM),
  { ...defineService('YouTube', 'youtube.com', /^\/(?:watch\?|live\/.|[^?#]+\/live(?:[/?#]|$))/i), isStream: true },
  { ...defineService('YouTube', 'youtu.be', ROOM), isStream: true },
  { ...defineService('Vimeo', 'vimeo.com', /^\/(?:event|showcase)\/./i), isStream: true },
  { ...defineService('Vimeo', 'venues.vimeo.com', ROOM), isStream: true },
];
