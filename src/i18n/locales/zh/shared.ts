import type { Section } from '../../section';

export const shared: Section<'zh', 'shared'> = {
  back: '返回',
  close: '关闭',
  cancel: '取消',
  done: '完成',
  save: '保存',
  retry: '重试',
  untitledMeeting: '无标题会议',
  join: '加入',
  joinService: '加入 {{service}}',
  on: '开',
  off: '关',
  openSettings: '打开设置',
  day: {
    today: '今天',
    tomorrow: '明天',
    yesterday: '昨天',
  },
  atTime_other: '{{time}}',
  untilTime_other: '到 {{time}}',
  dayAndTime: {
    today: '今天 {{atTime}}',
    tomorrow: '明天 {{atTime}}',
    yesterday: '昨天 {{atTime}}',
    date: '{{date}} {{atTime}}',
  },
  duration: {
    minutes: '{{count}} 分钟',
    hours: '{{count}} 小时',
    days_other: '{{count}} 天',
    minutesLong_other: '{{count}} 分钟',
    hoursLong_other: '{{count}} 小时',
  },
  offset: {
    atStart: '开始时',
    before: '提前 {{duration}}',
  },
  ago: {
    justNow: '刚刚',
    minutes: '{{count}} 分钟前',
    hours: '{{count}} 小时前',
    days_other: '{{count}} 天前',
  },
};
