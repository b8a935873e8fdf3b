import { useEffect, useRef, useState } from 'react';
import { SCAN_PHOTO } from '@/constants/limits';
import { jpegUri, type RawPhoto, shrinkPhoto } from '@/lib/device/photos';
import type { Dog } from '@/lib/dogs/profile';
import { observePhoto } from '@/lib/scans/observe';
import { useCapture } from '@/stores/capture';
import { useAnalysis } from './useAnalysis';

/** Prepares a photo once and asks for its reading. The photo lives in memory until the screen closes. */
export function usePhotoScan(raw: RawPhoto, dog: Dog) {
  const prepared = useRef<Promise<string>>(null);
  const [photoUri, setPhotoUri] = useState<string>();

  useEffect(() => useCapture.setState({ photo: null }), []);

  const analysis = useAnalysis(async (signal) => {
    const jpeg = await (prepared.current ??= shrinkPhoto(raw, SCAN_PHOTO));
    setPhotoUri(jpegUri(jpeg));
    return observePhoto(jpeg, dog, signal);
  });

  return { photoUri, analysis };
}
