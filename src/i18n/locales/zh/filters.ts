import type { Section } from '../../section';

export const filters: Section<'zh', 'filters'> = {
  title: '哪些会议响铃',
  intro: '静音的会议仍会显示在列表中。单个会议的开关始终优先于这些选项。',
  invitations: '为这些邀请响铃',
  events: '为其他活动响铃',
  limit: '进一步筛选',
  ringTentative: {
    label: '不确定',
    explanation: '你回复了“不确定”',
  },
  ringUnanswered: {
    label: '未回复',
    explanation: '你还没有回复',
  },
  ringUnansweredAtNight: {
    label: '夜间的未回复邀请',
    explanation: '{{from}} – {{until}}，任何人的邀请都可能吵醒你。',
  },
  ringDeclined: {
    label: '已拒绝',
    explanation: '你回复了“不参加”',
  },
  ringFocusTime: {
    label: '专注时间',
    explanation: '你为自己预留的时间',
  },
  ringFromGmail: {
    label: '来自 Gmail',
    explanation: '航班、酒店和预订',
  },
  requireJoinUrl: {
    label: '仅限有视频链接的会议',
    explanation: '没有链接的会议不响铃',
  },
  keywords: {
    title: '按标题静音',
    label: '关键词',
    placeholder: '午餐，可选',
    add: '添加关键词',
    remove: '移除“{{keyword}}”',
    explanation:
      '标题包含任一关键词的会议不会响铃。请用逗号分隔，最多 {{maxCount}} 个，每个不超过 {{maxLength}} 个字符。',
    duplicate: '列表中已有该关键词。',
    tooLong: '关键词不能超过 {{maxLength}} 个字符。',
    tooMany: '最多只能添加 {{maxCount}} 个关键词，请先移除一个。',
    added_other: '已添加 {{count}} 个关键词',
  },
  discard: {
    title: '放弃输入的内容？',
    message: '这些内容未能添加为关键词。',
    confirm: '放弃',
    cancel: '继续编辑',
  },
  summary: {
    silenced_other: '{{count}} 个会议已静音',
    none: '没有会议被静音',
    upcoming_other: '共 {{count}} 个待开始的会议',
    noUpcoming: '目前没有待开始的会议',
    show: '查看',
    hint: '如需让某个会议照常响铃，请打开它并开启闹钟。',
    showMore: '显示更多',
  },
};
