import { useEffect, useRef, useState, type ReactNode } from 'react';

import type { PreviewHandle } from '../preview-handle';
import { REGULAR_SCREEN } from '../screen-size';
import { ControlPanel } from './control-panel';
import './preview-shell.css';

const POLL_INTERVAL_MS = 200;

/** The phone frame and the control panel. An iframe keeps the app's modals inside the frame. */
export function PreviewShell(): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  // The fakes are mutable, so each poll stores a new object to render the panel again.
  const [{ preview }, setPolled] = useState<{ preview?: PreviewHandle }>({});
  useEffect(() => {
    const intervalId = setInterval(
      () => setPolled({ preview: frameRef.current?.contentWindow?.preview }),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(intervalId);
  }, []);

  return (
    <div className="shell">
      <iframe
        ref={frameRef}
        title="Meeting Alarm"
        src={window.location.href}
        width={REGULAR_SCREEN.width}
        height={REGULAR_SCREEN.height}
        allow="autoplay"
      />
      <aside className="panel">{preview && <ControlPanel preview={preview} />}</aside>
    </div>
  );
}
