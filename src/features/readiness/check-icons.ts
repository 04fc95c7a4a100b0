import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AlarmClockOff from 'lucide-react-native/icons/alarm-clock-off';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Moon from 'lucide-react-native/icons/moon';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';

import type { ProblemId } from '../../domain/get-problems';

export const CHECK_ICONS: Record<ProblemId, LucideIcon> = {
  notifications: Bell,
  notices: Bell,
  alarmKit: AlarmClock,
  exactAlarms: AlarmClock,
  fullScreen: Smartphone,
  doNotDisturb: Moon,
  alarmVolume: Volume2,
  doNotDisturbMode: CircleMinus,
  battery: BatteryMedium,
  allAlarmsOff: BellOff,
  paused: CirclePause,
  scheduling: AlarmClockOff,
  notificationFallback: VolumeX,
  reconnect: Calendar,
  staleSync: RefreshCw,
  shortHorizon: CalendarClock,
};
