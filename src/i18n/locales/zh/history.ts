import type { Section } from '../../section';

export const history: Section<'zh', 'history'> = {
  title: '历史记录',
  subtitle: '最近 {{dayCount}} 天的闹钟',
  empty: {
    title: '还没有闹钟记录',
    message: '闹钟响过之后，这里会显示响铃时间和你的处理方式。',
    action: '检查闹钟能否响铃',
  },
  planned: '计划时间 {{atTime}}',
  rang: '{{atTime}} 响铃',
  rangLate: '{{atTime}} 响铃，晚了 {{duration}}',
  didNotRing: '未响铃',
  kind: {
    snooze: '推迟后再响',
    repeat: '重复响铃',
    atStart: '开始时再次响铃',
  },
  outcome: {
    dismissed: '已停止',
    joined: '已加入',
    snoozed: '已推迟',
    missed: '已错过',
    cancelled: '已取消',
  },
};
