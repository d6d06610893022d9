import type { PlatformStore } from './health-reader'

/** The bundler takes this from the `.ios`, `.android` or `.web` file, so no bundle holds another's reader. */
export const platformStore: PlatformStore
