import { useForm, type ReactFormExtendedApi } from '@tanstack/react-form';

import type { Settings } from '../../domain/settings';
import { updateSettings } from '../../services/update-settings';
import { useAppState } from '../app-state/use-app-state';
import { useRunWrite } from '../app-state/use-run-write';
import { useServices } from '../app-state/use-services';

/** The ten `undefined` arguments are the form-level validators, which this form does not have. */
// prettier-ignore
export type SettingsForm = ReactFormExtendedApi<
  Settings,
  undefined, undefined, undefined, undefined, undefined,
  undefined, undefined, undefined, undefined, undefined,
  unknown
>;

export interface SettingsFormProps {
  form: SettingsForm;
}

/**
 * Returns a form over the stored settings that saves each change at once. After a failed write the
 * field has its stored value again.
 */
export function useSettingsForm(): SettingsForm {
  const services = useServices();
  const settings = useAppState((state) => state.settings);
  const runWrite = useRunWrite();
  return useForm({
    defaultValues: settings,
    listeners: {
      onChange: ({ formApi, fieldApi }) => {
        const write = updateSettings(services, { [fieldApi.name]: fieldApi.state.value });
        // Only an untouched form follows `defaultValues`, which other screens also change.
        formApi.reset(services.store.getState().settings);
        void runWrite(write);
      },
    },
  });
}
