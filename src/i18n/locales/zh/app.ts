import type { Section } from '../../section';

export const app: Section<'zh', 'app'> = {
  writeFailed: '保存失败，未做任何更改。',
  stopAlarm: '停止闹钟',
  database: {
    title: '无法打开你的会议',
    message: '没有删除任何内容，已设置的闹钟仍会响铃。请清理存储空间或重启手机后重试。',
  },
  crash: {
    title: '出了点问题',
    message: '你的会议数据完好，闹钟仍会响铃。',
  },
  notFound: {
    title: '这里没有内容',
    message: '此链接在 Meeting Alarm 中没有对应的页面。',
    action: '查看我的会议',
  },
};
