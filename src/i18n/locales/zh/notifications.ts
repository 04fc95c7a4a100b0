import type { Section } from '../../section';

export const notifications: Section<'zh', 'notifications'> = {
  alarmBody: '{{when}} 开始',
  missedBody: '错过了 {{when}} 会议的闹钟',
  dismiss: '停止',
  open: '打开',
  test: {
    title: '测试闹钟',
    body: '会议闹钟会这样响铃',
    missedBody: '测试闹钟无人响应',
  },
  channels: {
    alarms: '会议闹钟',
    missed: '错过的闹钟',
    notices: '日历与同步',
  },
  horizon: {
    title: '让闹钟继续响铃',
    body: '请打开应用，为接下来的会议设置闹钟。',
  },
  reconnect: {
    title: '重新连接日历',
    body: '现有闹钟仍会响铃，但重新登录后才能收到日历变更。',
  },
  syncFailing: {
    title: '日历无法同步',
    body: '同步已持续失败一天，新增或改期的会议可能不会响铃。请打开应用查看。',
  },
};
