import type { Translator } from '@cocuyo/mobile/locales';
import type { DevApi } from './DevApi.mts';
import type { PreviewPhone } from './PreviewPhone.mts';

/** The argument of the `captureScreens` function that each file in scenarios/ exports. */
export interface ScenarioContext {
  phone: PreviewPhone;
  api: DevApi;
  /** Translates into the language of the current variant. */
  t: Translator['t'];
}
