import type { Section } from '../../section';

export const meeting: Section<'zh', 'meeting'> = {
  source: {
    google: 'Google 日历',
    manual: '手动添加',
  },
  recurring: '重复会议',
  now: '进行中',
  dayAndTime: '{{day}} {{time}}',
  noLink: '没有视频链接',
  allDay: {
    label: '全天',
    title: '无闹钟',
    message: '全天活动没有开始时间，因此不会响铃。',
  },
  timeline: {
    rings: '响铃',
    ringsAgain: '再次响铃',
    starts: '开始',
    started: '已开始',
  },
  tooSoon: '来不及提前 {{duration}}响铃，因此已立即响铃。',
  schedulingError: {
    message: '手机未接受此闹钟，可能不会响铃。',
    action: '检查',
  },
  allAlarmsOff: {
    message: '重新开启闹钟前，所有会议都不会响铃。',
    action: '开启',
  },
  followUp: {
    title: '待响铃',
    snooze: '推迟的闹钟',
    repeat: '重复响铃',
    atStart: '开始时再次响铃',
    cancel: '取消：{{alarm}}',
    cancelled: '已取消该次响铃',
  },
  settings: {
    title: '此会议的闹钟',
    scopeTitle: '闹钟适用于',
    alarm: '闹钟',
    ring: '响铃时间',
    snoozes: '推迟次数',
    noSnoozes: '无',
    snoozeHelp: '此闹钟最多可推迟的次数。',
    seriesWithValue: '系列，{{value}}',
    setForMeeting: '仅此会议',
    setForSeries: '已为整个系列设置',
    meetingDiffers: '此会议：{{value}}',
    resetToSeries: '使用系列的设置',
    resetToDefaults: '使用默认设置',
  },
  scope: {
    meeting: '此会议',
    series: '整个系列',
  },
  appliesTo: {
    meeting: '仅适用于此会议。',
    series: '适用于此系列的所有会议，包括以后的会议。',
  },
  readOnly: '请在 Google 日历中更改时间或标题。',
  edit: '编辑',
  delete: {
    action: '删除会议',
    title: '删除此会议？',
    message: '“{{title}}”及其闹钟将被删除。',
    confirm: '删除',
    done: '会议已删除',
  },
  removed: {
    title: '此会议已不存在',
    message: '会议已被取消或删除，闹钟不会再响。',
  },
};
