import type { Section } from '../../section';

export const ring: Section<'zh', 'ring'> = {
  link: {
    openFailed: '无法打开链接',
    copy: '复制链接',
    copied: '链接已复制',
    copyFailed: '无法复制链接',
  },
  answerFailed: '未能保存你的操作，请重试。',
  status: {
    upcoming: '{{duration}}后开始',
    starting: '现在开始',
    started: '已开始 {{duration}}',
  },
  dial: {
    upcoming: '距离开始',
    started: '已开始',
    minutes_other: '分钟',
    hours_other: '小时',
    minutesAgo_other: '分钟',
  },
  meetingCount_other: '{{count}} 个会议',
  snooze: {
    for: '推迟 {{duration}}',
    until: '推迟{{untilTime}}',
    remaining_other: '剩 {{count}} 次',
    partial: '{{meetingCount}} 个会议中的 {{snoozedCount}} 个',
    noneLeft: '推迟次数已用完',
    tooLate: '已来不及推迟',
  },
  slide: '滑动以停止',
  sum: {
    prompt: '答对即可停止',
    wrong: '不对，再试这一题。',
    question: '{{first}} 加 {{second}} 等于多少？',
    answer: '你的答案：{{answer}}',
    delete: '删除最后一位',
    submit: '提交答案',
  },
};
