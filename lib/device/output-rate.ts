/** Phones do not report their output rate to the app. Their speakers commonly run at 48 kHz. */
export const outputRate = () => 48_000;
