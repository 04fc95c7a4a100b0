import type { Section } from '../../section';

export const readiness: Section<'zh', 'readiness'> = {
  title: '响铃就绪',
  summary: {
    allGranted: '已获得所有权限',
    ready: '一切就绪',
    readyExplanation: '以下各项均不会影响闹钟。',
    warning: '基本就绪',
    danger: '闹钟可能不响',
    problemCount_other: '{{count}} 项需要检查',
  },
  groups: {
    permissions: '权限',
    phone: '手机',
    schedule: '闹钟与日历',
  },
  permissionStates: {
    granted: '已允许',
    denied: '未允许',
    notAsked: '尚未请求',
  },
  permissions: {
    notifications: {
      title: '通知',
      explanation: '显示闹钟，并在错过时提醒你。',
    },
    alarmKit: {
      title: '闹钟',
      explanation: '在静音和专注模式下也能响铃。',
    },
    exactAlarms: {
      title: '精确闹钟',
      explanation: '准时响铃，不会延迟。',
    },
    fullScreen: {
      title: '全屏闹钟',
      explanation: '锁屏时也能点亮屏幕。',
    },
    doNotDisturb: {
      title: '勿扰模式',
      explanation: '没有此权限，闹钟可能被静音。',
    },
  },
  conditions: {
    alarmVolume: {
      title: '闹钟音量',
      ok: '正常',
      blocking: '过低',
    },
    doNotDisturbMode: {
      title: '当前模式',
      ok: '允许闹钟',
      blocking: '屏蔽闹钟',
    },
    battery: {
      title: '电池用量',
      ok: '未受限',
      blocking: '受限',
    },
  },
  schedule: {
    allAlarms: '所有闹钟',
    paused: '已暂停',
    plan: '已在本机设置',
    alarmCount_other: '{{count}} 个闹钟',
    noAlarms: '无',
    lastAlarm: '最后一个：{{when}} 响铃。',
    footer: '闹钟最多提前 {{days}} 天设置，离线也会响铃。之后的闹钟会在临近时补上。',
    lastSync: '上次同步',
    neverSynced: '尚未同步',
  },
  problems: {
    notifications: {
      title: '闹钟无法显示通知',
      explanation: '请允许通知，否则可能错过闹钟。',
    },
    notices: {
      title: '通知已关闭',
      explanation: '闹钟仍会响铃，但错过闹钟或同步出错时不会提醒你。',
    },
    alarmKit: {
      title: '静音模式可能让闹钟无声',
      explanation: '允许闹钟权限之前，闹钟只会以普通通知的形式出现。',
    },
    exactAlarms: {
      title: '闹钟可能延迟',
      explanation: '请允许“闹钟和提醒”，以便准时响铃。',
    },
    fullScreen: {
      title: '闹钟无法全屏显示',
      explanation: '你只会收到一条通知，很容易错过。',
    },
    doNotDisturb: {
      title: '没有勿扰模式权限',
      explanation: '开启勿扰模式时，闹钟可能被静音。',
    },
    alarmVolume: {
      title: '闹钟音量已调至最低',
      explanation: '请调高音量。它与铃声和媒体音量相互独立。',
    },
    doNotDisturbMode: {
      title: '勿扰模式正在屏蔽闹钟',
      explanation: '请在当前模式中允许闹钟，或关闭该模式。',
    },
    battery: {
      title: '电池限制可能阻止闹钟',
      explanation: '请在“电池”中允许此应用在后台运行。',
    },
    scheduling: {
      title: '部分闹钟未能设置',
      explanation: '手机拒绝了这些闹钟。如果问题持续，请重启手机。',
    },
    notificationFallback: {
      title: '静音模式下闹钟无声',
      explanation:
        '在 iOS 26.1 之前，闹钟以通知形式出现。请更新 iOS，或关闭静音模式并允许时效性通知。',
    },
    reconnect: {
      title: '重新连接日历',
      explanation: 'Google 登录已失效。现有闹钟仍会响铃，但无法收到新增或改期的会议。',
    },
    staleSync: {
      title: '日历可能不是最新的',
      explanation: '同步之前，新增或改期的会议可能不会响铃。',
    },
    shortHorizon: {
      title: '闹钟太多，无法一次设置',
      explanation: '已设置的闹钟覆盖不到一天。请经常打开应用，或减少响铃的会议。',
    },
    allAlarmsOff: {
      title: '所有闹钟已关闭',
      explanation: '重新开启之前，所有会议都不会响铃。',
    },
    paused: {
      title: '闹钟已暂停',
    },
  },
  actions: {
    fix: '解决',
    details: '详情',
    allow: '允许',
    signIn: '登录',
    syncNow: '立即同步',
    chooseMeetings: '选择会议',
    turnOn: '开启',
    resume: '立即恢复',
  },
  actionLabel: '{{action}}：{{subject}}',
  accessFailed: '无法打开，请在手机设置中更改。',
  retrySucceeded: '所有闹钟已设置',
  retryFailed: '仍未设置成功，请重启手机后重试。',
  test: {
    start: '测试闹钟',
    countdown_other: '{{count}} 秒后响铃',
    waiting: '正在等待闹钟…',
    lockHint: '现在锁定手机，体验真实效果。',
    cancel: '取消测试闹钟',
    failed: '手机拒绝了测试闹钟。',
  },
};
