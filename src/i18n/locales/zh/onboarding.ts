import type { Section } from '../../section';

export const onboarding: Section<'zh', 'onboarding'> = {
  progress: '第 {{step}} 步，共 {{total}} 步',
  continue: '继续',
  sample: {
    title: '团队会议',
    startsIn: '{{duration}}后开始',
  },
  signIn: {
    title: '不再错过任何会议',
    message: '会议像起床闹钟一样全屏响铃，轻点一下即可加入通话。',
    readOnly: {
      title: '只读访问',
      explanation: '应用无法修改你的日历。',
    },
    onDevice: {
      title: '只保存在手机上',
      explanation: '不收集、不分享任何数据。',
    },
    start: '使用 Google 账号登录',
    pending: '正在登录…',
    skip: '跳过登录',
    connected: '已连接 {{email}}',
  },
  permissions: {
    title: '让闹钟响起来',
    message: '即使手机已锁定，闹钟也能提醒你。',
  },
  offset: {
    title: '提前多久？',
    message: '选择响铃时间，每个会议可单独调整。',
    example: '{{time}} 的会议响铃时间',
    dayBefore: '前一天',
    ringsAgain: '{{time}} 再响一次',
    finish: '开始使用',
  },
};
