/** Declares a test that calls `runOnHermes`. It is skipped on a host without a Hermes binary. */
import { IS_HERMES_AVAILABLE } from './runOnHermes';

export const testOnHermes = IS_HERMES_AVAILABLE ? test : test.skip;
