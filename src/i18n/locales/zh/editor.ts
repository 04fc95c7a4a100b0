import type { Section } from '../../section';

export const editor: Section<'zh', 'editor'> = {
  offset: {
    label: '响铃时间',
    default: '默认',
    defaultWithValue: '默认，{{value}}',
    atStart: '开始时',
    custom: '自定义',
    customField: '提前分钟数',
  },
  errors: {
    offsetNotNumber: '请输入 0 到 1440 之间的整数',
    offsetTooLarge: '最多 1440 分钟，即一天',
  },
};
