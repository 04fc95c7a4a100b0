import type { Section } from '../../section';

export const pause: Section<'zh', 'pause'> = {
  title: '暂停闹钟',
  explanation: '到时会自动恢复',
  paused: '闹钟已暂停',
  resumesAt: '{{when}} 恢复',
  resume: '立即恢复',
  forHour: '暂停一小时',
  untilTomorrow: '暂停到明天',
  untilDate: '暂停到指定日期',
  pickDate: '选择恢复响铃的日期',
  footer: '暂停期间开始的会议不会响铃。之后的会议照常响铃，即使应用已关闭。',
  confirm: '暂停',
  change: '更改暂停时间',
};
