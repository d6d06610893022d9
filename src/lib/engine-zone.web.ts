/** A browser follows the system's time zone by itself. */
export async function adoptSystemZone(): Promise<void> {}
