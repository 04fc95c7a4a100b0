import type { ReactNode } from 'react';

import { DEVICE_CONDITION_IDS, PERMISSION_IDS } from '../../../src/domain/device-status';
import { PLATFORM_PROFILES } from '../../fakes/fake-permission-manager';
import type { PreviewHandle } from '../preview-handle';
import { PanelSection } from './panel-section';

const LABELS = {
  android: 'Android',
  ios: 'iOS 26',
  legacyIos: 'Older iOS',
  notifications: 'Notifications',
  alarmKit: 'Alarms',
  exactAlarms: 'Exact alarms',
  fullScreen: 'Full screen',
  doNotDisturb: 'Do Not Disturb',
  alarmVolume: 'Alarm volume off',
  doNotDisturbMode: 'Total silence',
  battery: 'Battery restricted',
};

export function DeviceControls({ preview }: { preview: PreviewHandle }): ReactNode {
  const { phone } = preview;
  const { permissionManager, linkOpener } = phone;
  const { permissions, conditions } = permissionManager.getCurrentStatus();
  const isOnline = phone.networkMonitor.getIsOnline();

  /** A user changes these outside the app, which reads them again on return. */
  function renderToggle(id: keyof typeof LABELS, isOn: boolean, onToggle: () => void): ReactNode {
    const onClick = (): void => {
      onToggle();
      phone.appLifecycle.reopen();
    };
    return (
      <button key={id} aria-pressed={isOn} onClick={onClick}>
        {LABELS[id]}
      </button>
    );
  }

  return (
    <>
      <PanelSection title="Platform">
        {PLATFORM_PROFILES.map((platform) =>
          renderToggle(platform, platform === permissionManager.getPlatform(), () => {
            permissionManager.setPlatform(platform);
            preview.restartApp();
          }),
        )}
      </PanelSection>
      <PanelSection title="Granted permissions">
        {PERMISSION_IDS.filter((id) => id in permissions).map((id) => {
          const isGranted = permissions[id] === 'granted';
          return renderToggle(id, isGranted, () =>
            permissionManager.setPermission(id, isGranted ? 'denied' : 'granted'),
          );
        })}
      </PanelSection>
      <PanelSection title="Problems">
        <button aria-pressed={!isOnline} onClick={() => phone.setOnline(!isOnline)}>
          Offline
        </button>
        <button aria-pressed={linkOpener.isFailing} onClick={() => toggleLinkFailure(preview)}>
          Links fail
        </button>
        {DEVICE_CONDITION_IDS.filter((id) => id in conditions).map((id) => {
          const isBlocking = conditions[id] === 'blocking';
          return renderToggle(id, isBlocking, () =>
            permissionManager.setCondition(id, isBlocking ? 'ok' : 'blocking'),
          );
        })}
      </PanelSection>
    </>
  );
}

function toggleLinkFailure({ phone: { linkOpener } }: PreviewHandle): void {
  linkOpener.isFailing = !linkOpener.isFailing;
}
