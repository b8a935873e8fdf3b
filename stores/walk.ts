import { create } from 'zustand';
import {
  isTrackingInBackground,
  type Reach,
  requireLocation,
  startTracking,
  stopTracking,
} from '@/lib/device/location';
import type { DiaryMood } from '@/lib/diary/entry';
import { makeQueue } from '@/lib/queue';
import type { Fix } from '@/lib/walks/odometer';
import { Recorder } from '@/lib/walks/recorder';
import { deleteWalk } from '@/lib/walks/records';
import type { Route } from '@/lib/walks/route';
import { receive, type Reception } from '@/lib/walks/signal';
import type { Walk } from '@/lib/walks/walk';

interface Tracking {
  reach: Reach;
  reception: Reception;
  /** The app was closed under the walk, which now waits at its last point. */
  interrupted: boolean;
  saveFailed: boolean;
}

export interface LiveWalk extends Tracking {
  walk: Walk;
  distanceM: number;
  route: Route;
  position?: Fix;
}

/** The phone may restart the app behind a walk. With a point this recent, tracking never stopped. */
const UNBROKEN_MS = 60_000;

/** Undefined until the database has been asked, and null with no walk under way. */
export const useLiveWalk = create<LiveWalk | null | undefined>(() => undefined);

const freshTracking = (): Tracking => ({
  reach: 'background',
  reception: { sharpAt: Date.now() },
  interrupted: false,
  saveFailed: false,
});

let recorder: Recorder | null = null;
let tracking = freshTracking();
const inTurn = makeQueue();

function publish() {
  if (!recorder) return useLiveWalk.setState(null, true);
  const { distanceM, route, position } = recorder.odometer;
  useLiveWalk.setState({ ...tracking, walk: recorder.walk, distanceM, route, position }, true);
}

async function reopen() {
  recorder = await Recorder.reopen();
  tracking = freshTracking();
  if (recorder?.walk.status === 'active') {
    if (Date.now() - recorder.lastSeenAt < UNBROKEN_MS && (await isTrackingInBackground())) return;
    await recorder.pause(recorder.lastSeenAt);
    tracking.interrupted = true;
  }
  await stopTracking();
}

/** Taps and fixes take turns, and the first of them finds any walk that was left unfinished. */
const step = (work: () => Promise<unknown>) =>
  inTurn(async () => {
    if (useLiveWalk.getState() === undefined) await reopen();
    await work().finally(publish);
  });

/** A walk that cannot be tracked waits, paused, rather than run its clock. */
async function track() {
  try {
    tracking = { ...freshTracking(), reach: await startTracking() };
  } catch (error) {
    await recorder?.pause();
    throw error;
  }
}

/** For when the screens appear. Android starts its tracking service again only for an app in front. */
export const restoreWalk = () => step(async () => recorder?.walk.status === 'active' && track());

export const recordFixes = async (fixes: Fix[]) =>
  void (await step(async () => {
    tracking.reception = fixes.reduce(receive, tracking.reception);
    tracking.saveFailed = false;
    await recorder?.add(fixes).catch(() => (tracking.saveFailed = true));
  }));

/** With a walk already under way, that one carries on. */
export async function startWalk(dogId: string) {
  await requireLocation();
  await step(async () => {
    if (recorder) return;
    recorder = await Recorder.start(dogId);
    await track();
  });
}

export const pauseWalk = () =>
  step(async () => {
    await recorder?.pause();
    await stopTracking();
  });

export async function resumeWalk() {
  await requireLocation();
  await step(async () => {
    if (!recorder) return;
    await recorder.resume();
    await track();
  });
}

/** Pause it first: it ends at that moment, however long the mood takes to choose. */
export const finishWalk = (mood: DiaryMood | null) =>
  step(async () => {
    await recorder?.finish(mood);
    recorder = null;
  });

/** Stops and erases the unfinished walk if it is this dog's, or with no dog given, whoever's it is. */
export const abandonWalk = (dogId?: string) =>
  step(async () => {
    if (!recorder || (dogId && recorder.walk.dogId !== dogId)) return;
    await deleteWalk(recorder.walk.id);
    recorder = null;
    await stopTracking();
  });
