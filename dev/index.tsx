import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';

import { PreviewShell } from './preview/panel/preview-shell';
import { PreviewApp } from './preview/preview-app';

/** The width of the frame and the control panel, as in preview-shell.css. */
const MIN_SHELL_WIDTH = 860;

const showsShell =
  window.parent === window && !window.isAutomated && window.innerWidth >= MIN_SHELL_WIDTH;

registerRootComponent(showsShell ? PreviewShell : PreviewApp);
