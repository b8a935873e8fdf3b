import { create } from 'zustand';
import type { RawPhoto } from '@/lib/device/photos';

/** Carries a photo from the scanner to the reading screen. */
export const useCapture = create<{ photo: RawPhoto | null }>(() => ({ photo: null }));
