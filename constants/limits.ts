export const FREE_PER_DAY = { scans: 3, chatMessages: 5 } as const;
export const PREMIUM_OFFLINE_DAYS = 7;
export const REQUEST_TIMEOUT_MS = 30_000;
export const SCAN_PHOTO = { longEdge: 768, quality: 0.7 } as const;
export const DOG_PHOTO = { longEdge: 512, quality: 0.8 } as const;
