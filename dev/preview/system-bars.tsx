import type { ReactNode } from 'react';

import type { SafeAreaInsets } from './screen-size';
import './system-bars.css';

interface SystemBarsProps {
  insets: SafeAreaInsets;
  colorScheme: 'light' | 'dark';
}

/** Draws a camera cutout and a home indicator over the app. */
export function SystemBars({ insets, colorScheme }: SystemBarsProps): ReactNode {
  if (insets.bottom === 0) return null;
  return (
    <div className={`system-bars ${colorScheme}`} aria-hidden>
      <div className="camera-cutout" />
      <div className="home-indicator" />
    </div>
  );
}
