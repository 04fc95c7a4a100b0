import type { PreviewHandle } from '../../dev/preview/preview-handle';
import type { Scenario } from '../../dev/scenario';
import type { PreviewPage } from './preview-page';
import type { VariantName } from './variants';

/** One picture of a screen. Its parts run in the order in which they are declared here. */
export interface ScreenState {
  /** Kebab-case; unique within its screen. */
  name: string;
  /** Captured in addition to `light` and `dark`. */
  variants?: Exclude<VariantName, 'light' | 'dark'>[];
  /** The phone and its data before the app starts. It must be plain JSON. */
  scenario?: Scenario;
  /** Runs in the browser, so it can use only its parameter: no import and no outer constant. */
  setUp?: (preview: PreviewHandle) => unknown;
  /** The route to open. */
  path?: string;
  /** Runs in Node. Find texts with `t`, so that the steps work in every language. */
  steps?: (app: PreviewPage) => Promise<unknown>;
  /** Console errors that this state causes on purpose. */
  expectedErrors?: RegExp[];
}
