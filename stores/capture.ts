import { create } from 'zustand';
import { SCAN_PHOTO } from '@/constants/limits';
import { type RawPhoto, shrinkPhoto } from '@/lib/device/photos';

/** Carries a photo, as base64, from the scanner to the reading screen. */
export const useCapture = create<{ photo: Promise<string> | null }>(() => ({ photo: null }));

/** The photo is reduced while the reading screen opens. That screen reports any failure. */
export function handOverPhoto(raw: RawPhoto) {
  const photo = shrinkPhoto(raw, SCAN_PHOTO);
  photo.catch(() => {});
  useCapture.setState({ photo });
}
