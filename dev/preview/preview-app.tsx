import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { AppRoot } from '../../src/app-root';
import { FontScaleContext } from '../../src/ui/theme/font-scale';
import { ConfirmationDialog } from './controls/confirmation-dialog';
import { loadSqlite } from './load-sqlite';
import './override-safe-area';
import { PreviewHandle } from './preview-handle';
import { previewStore } from './preview-store';
import { SystemBars } from './system-bars';

let startPromise: Promise<void> | undefined;

/** Fast Refresh runs effects again, and the phone must survive that. */
function startPreviewOnce(): void {
  startPromise ??= loadSqlite().then(async (sqlJs) => {
    window.preview = await PreviewHandle.start(sqlJs);
  });
}

/** The real app on a fake phone, filling its window. */
export function PreviewApp(): ReactNode {
  const { dependencies, fontScale, insets, colorScheme, confirmation } = useStore(previewStore);
  useEffect(startPreviewOnce, []);
  return (
    <FontScaleContext value={fontScale}>
      {dependencies && <AppRoot dependencies={dependencies} />}
      {confirmation && <ConfirmationDialog {...confirmation} colorScheme={colorScheme} />}
      <SystemBars insets={insets} colorScheme={colorScheme} />
    </FontScaleContext>
  );
}
