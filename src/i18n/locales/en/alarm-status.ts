export const alarmStatus = {} as const;
