export const PlatformMap = null;
