// Strolls round a park by itself. A journey can set `locationSource` to send its own fixes through
// `sendFixes`, or to reach the device's real location.
import * as device from '@/lib/device/location';
import { stroller } from '../../../../walks/stroll';

declare global {
  var locationSource: 'script' | 'device' | undefined;
  var sendFixes: device.FixHandler;
}

const SNIFF = { everyS: 70, forS: 10 };

const advance = stroller();
let seconds = 0;
let timer: ReturnType<typeof setInterval> | undefined;

function stroll() {
  const sniffing = ++seconds % SNIFF.everyS >= SNIFF.everyS - SNIFF.forS;
  const place = advance(sniffing ? 0 : 1.5 + 0.25 * Math.sin(seconds / 9));
  void globalThis.sendFixes([{ ...place, accuracyM: 4 + Math.random(), t: Date.now() }]);
}

export const { isTrackingInBackground } = device;

export function receiveFixes(onFixes: device.FixHandler) {
  globalThis.sendFixes = onFixes;
  device.receiveFixes(onFixes);
}

export async function requireLocation() {
  if (globalThis.locationSource === 'device') await device.requireLocation();
}

export async function startTracking(): Promise<device.Reach> {
  if (globalThis.locationSource === 'device') return device.startTracking();
  if (!globalThis.locationSource) timer ??= setInterval(stroll, 1000);
  return 'background';
}

export async function stopTracking() {
  clearInterval(timer);
  timer = undefined;
  await device.stopTracking();
}
