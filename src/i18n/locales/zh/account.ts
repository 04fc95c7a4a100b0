import type { Section } from '../../section';

export const account: Section<'zh', 'account'> = {
  synced: '已同步',
  offline: '当前处于离线状态，闹钟仍会响铃。',
  replace: {
    title: '切换到 {{nextEmail}}？',
    message: '{{currentEmail}} 的会议及其闹钟设置将从本机移除。',
    confirm: '切换',
  },
  errors: {
    reconnect: '重新连接日历',
    network: '无法连接 Google，请检查网络。',
    timeout: 'Google 响应超时，请重试。',
    rateLimited: 'Google 正忙，请几分钟后重试。',
    server: 'Google 日历暂时出现故障，请稍后重试。',
    notFound: '有日历已被删除或不再与你共享。',
    invalidResponse: '无法读取 Google 的响应，当前 Wi-Fi 可能需要登录。',
    tooManyEvents: '有日历的近期活动超过 10,000 个，无法同步。',
    apiDisabled: '此版本的应用未启用 Google 日历。',
    noCalendarService: '此账号没有 Google 日历，请换一个账号。',
    tokenStorage: '手机的安全存储暂不可用，请重试。',
    unknown: '出了点问题，请重试。',
    accessDenied: '未获得日历访问权限，请重新登录并允许访问。',
    noBrowser: '登录需要浏览器，请安装后重试。',
    misconfigured: 'Google 不接受来自此版本应用的登录。',
    notConfigured: '此版本的应用未配置登录，你仍可手动添加会议。',
  },
};
