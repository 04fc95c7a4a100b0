import type { ReactNode } from 'react';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/domain/duration';
import type { PreviewHandle } from '../preview-handle';
import { CalendarControls } from './calendar-controls';
import { DeviceControls } from './device-controls';
import { PanelSection } from './panel-section';

const CLOCK_STEPS_MS = { '+1 min': MINUTE_MS, '+1 h': HOUR_MS, '+1 day': DAY_MS };
const MAX_LIST_LENGTH = 4;

function RecentList({ title, lines }: { title: string; lines: string[] }): ReactNode {
  return (
    <PanelSection title={title}>
      {lines.length === 0 && <p>None</p>}
      <ul>
        {lines.slice(-MAX_LIST_LENGTH).map((line, index) => (
          <li key={index}>{line}</li>
        ))}
      </ul>
    </PanelSection>
  );
}

export function ControlPanel({ preview }: { preview: PreviewHandle }): ReactNode {
  const { clock, notifier, alarmScheduler, linkOpener } = preview.phone;
  const now = new Date(clock.getNowMs());
  const notifications = [...notifier.getShown(), ...alarmScheduler.missedNotifications];
  const hasLargeText = preview.fontScale > 1;
  return (
    <>
      <time>{now.toLocaleTimeString()}</time>
      <p>{now.toLocaleDateString([], { dateStyle: 'full' })}</p>
      <PanelSection title="Clock">
        {Object.entries(CLOCK_STEPS_MS).map(([label, durationMs]) => (
          <button key={label} onClick={() => preview.advance(durationMs)}>
            {label}
          </button>
        ))}
        <button
          disabled={preview.getNextAlarmMs() === null}
          onClick={() => preview.advanceToNextAlarm()}
        >
          Next alarm
        </button>
      </PanelSection>
      <CalendarControls preview={preview} />
      <DeviceControls preview={preview} />
      <PanelSection title="App">
        <button onClick={() => preview.restartApp()}>Restart</button>
        <button
          aria-pressed={hasLargeText}
          onClick={() => preview.setFontScale(hasLargeText ? 1 : 2)}
        >
          200% text
        </button>
      </PanelSection>
      <RecentList
        title="Notifications"
        lines={notifications.map(({ title, body }) => `${title}: ${body}`)}
      />
      <RecentList title="Opened links" lines={linkOpener.openedUrls} />
    </>
  );
}
