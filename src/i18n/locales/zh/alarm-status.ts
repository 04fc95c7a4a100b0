import type { Section } from '../../section';

export const alarmStatus: Section<'zh', 'alarmStatus'> = {
  refused: '无法设置闹钟',
  ringing: '正在响铃',
  snoozedUntil: '已推迟{{untilTime}}',
  ringsAfterPause: '暂停结束后，{{atTime}} 响铃',
  ringsAgain: '{{atTime}} 再次响铃',
  outcome: {
    dismissed: '已停止',
    joined: '已加入',
    missed: '已错过',
    cancelled: '闹钟已取消',
  },
  silent: {
    declined: '不响铃：你已拒绝',
    focusTime: '不响铃：专注时间',
    fromGmail: '不响铃：来自 Gmail',
    tentative: '不响铃：你回复了“不确定”',
    unanswered: '不响铃：尚未回复',
    unansweredAtNight: '不响铃：夜间且未回复',
    noJoinUrl: '不响铃：没有视频链接',
    keyword: '不响铃：标题含“{{keyword}}”',
    allDay: '不响铃：全天活动',
    switchedOff: '不响铃：已关闭',
    allAlarmsOff: '所有闹钟已关闭',
    paused: '不响铃：已暂停',
    started: '已开始',
  },
};
