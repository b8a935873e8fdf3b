import { useEffect, useState } from 'react';
import { jpegUri } from '@/lib/device/photos';
import type { Dog } from '@/lib/dogs/profile';
import { observePhoto } from '@/lib/scans/observe';
import { useCapture } from '@/stores/capture';
import { useAnalysis } from './useAnalysis';

/** Asks for a photo's reading. The photo lives in memory until the screen closes. */
export function usePhotoScan(photo: Promise<string>, dog: Dog) {
  const [photoUri, setPhotoUri] = useState<string>();

  useEffect(() => useCapture.setState({ photo: null }), []);

  const analysis = useAnalysis(async (signal) => {
    const jpeg = await photo;
    setPhotoUri(jpegUri(jpeg));
    return observePhoto(jpeg, dog, signal);
  });

  return { photoUri, analysis };
}
