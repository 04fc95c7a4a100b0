import { updateSettings } from '../../services/update-settings';
import { useAppState } from '../app-state/use-app-state';
import { useRunWrite } from '../app-state/use-run-write';
import { useServices } from '../app-state/use-services';

/** Returns the value and the setter of the "All alarms" switch. */
export function useAllAlarms(): [boolean, (isEnabled: boolean) => void] {
  const services = useServices();
  const runWrite = useRunWrite();
  return [
    useAppState((state) => state.settings.allAlarmsEnabled),
    (allAlarmsEnabled) => void runWrite(updateSettings(services, { allAlarmsEnabled })),
  ];
}
