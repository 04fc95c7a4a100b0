import type { Section } from '../../section';

export const settings: Section<'zh', 'settings'> = {
  title: '设置',
  account: {
    title: '账号',
    syncNow: '立即同步',
    reconnect: '重新连接',
    service: 'Google 日历',
    notConnected: '未连接',
    connect: '连接',
  },
  sync: {
    syncing: '正在同步…',
    synced: '{{when}} 已同步',
    never: '尚未同步',
    offline: '当前离线。闹钟仍会响铃，联网后会继续同步。',
    skipped_other: '有 {{count}} 个活动无法读取，可能不会响铃。请在 Google 日历中查看。',
  },
  disconnect: {
    label: '断开连接',
    title: '断开 Google 日历？',
    message: '其中的会议及闹钟将从本机移除，手动添加的会议会保留。',
    confirm: '断开',
    done: '已断开日历',
  },
  calendars: {
    title: '日历',
    enabledCount: '{{enabledCount}}/{{totalCount}}',
    intro: '已开启日历中的会议会响铃。同一会议出现在多个日历中时只响一次。',
    owned: '我的日历',
    shared: '其他日历',
    loading: '正在查找更多日历…',
    loadFailed: '无法更新列表。',
    noneEnabled: '未开启任何日历，只有手动添加的会议会响铃。',
    signedOutTitle: '未连接日历',
    signedOutMessage: '连接 Google 日历后，即可选择哪些日历响铃。',
    connect: '连接日历',
  },
  sound: {
    title: '声音',
  },
  offset: {
    label: '响铃时间',
    title: '响铃时间',
    explanation: '适用于所有未单独设置响铃时间的会议。',
  },
  tone: {
    label: '铃声',
    preview: '试听',
    previewTone: '试听{{tone}}',
    stop: '停止',
    stopTone: '停止{{tone}}',
    previewFailed: '无法试听，请重试。',
    volumeNote: '试听使用媒体音量。要听实际音量，请使用测试闹钟。',
    t1: {
      name: '马林巴',
      description: '温暖轻快',
    },
    t2: {
      name: '风铃',
      description: '舒缓清脆',
    },
    t3: {
      name: '脉冲',
      description: '短促紧迫',
    },
    t4: {
      name: '日出',
      description: '渐起的竖琴',
    },
    t5: {
      name: '灯塔',
      description: '悠远回响',
    },
  },
  vibration: {
    label: '振动',
    off: '关',
    low: '弱',
    med: '中',
    high: '强',
  },
  repeat: {
    label: '重复响铃直到手动停止',
    explanation: '否则一分钟后自动停止',
  },
  ringAgain: {
    label: '开始时再次响铃',
    explanation: '已加入会议则不再响铃',
  },
  dismiss: {
    title: '推迟与停止',
    label: '停止闹钟的方式',
    tap: '点按',
    slide: '滑动',
    sum: '做算术题',
    systemStopNote:
      '在 iPhone 上，系统的“停止”按钮始终有效。选择“做算术题”时，闹钟会在一分钟后再次响铃。',
  },
  snooze: {
    length: '推迟时长',
    shorter: '缩短推迟时长',
    longer: '延长推迟时长',
    count: '每个会议可推迟次数',
    fewer: '减少推迟次数',
    more: '增加推迟次数',
    note: '最多推迟到会议开始时。',
  },
  alarms: {
    title: '闹钟',
    history: '历史记录',
  },
  appearance: {
    title: '外观',
  },
  theme: {
    label: '主题',
    system: '跟随系统',
    light: '浅色',
    dark: '深色',
  },
  language: {
    label: '语言',
    system: '跟随系统',
  },
  permissions: '权限',
  data: {
    title: '你的数据',
    privacy: '你的会议只保存在本机。应用仅读取日历，不收集也不分享任何数据。',
    removalFailed: '未能完成数据移除，请重试。',
  },
  deleteAll: {
    label: '删除所有数据',
    title: '删除所有数据？',
    message:
      '这会清除应用中的所有会议、闹钟和设置并退出登录，且无法撤销。你的 Google 日历不受影响。',
    confirm: '删除',
  },
};
