import { type CameraView, type CameraViewProps, useCameraPermissions } from 'expo-camera';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { RawPhoto } from '@/lib/device/photos';
import { Failure } from '@/lib/failure';
import { useOnShow } from './navigation';

/** Shares of the lens's own range, which differs between phones. */
const ZOOM_STEPS = [0, 0.1, 0.2, 0.35, 0.5];

export function useCamera() {
  const onShow = useOnShow();
  const [permission, requestPermission, checkPermission] = useCameraPermissions();
  const view = useRef<CameraView | null>(null);
  const [preview, setPreview] = useState<'starting' | 'ready' | 'broken'>('starting');
  const [front, setFront] = useState(false);
  const [torch, setTorch] = useState(false);
  const [zoomStep, setZoomStep] = useState(0);

  // The owner may be back from the phone's settings.
  useEffect(() => {
    if (onShow) void checkPermission();
  }, [onShow, checkPermission]);

  const attach = useCallback((camera: CameraView | null) => {
    view.current = camera;
    if (camera) return;
    setPreview((was) => (was === 'ready' ? 'starting' : was));
    setTorch(false);
  }, []);

  const viewProps: CameraViewProps = {
    facing: front ? 'front' : 'back',
    enableTorch: torch,
    zoom: ZOOM_STEPS[zoomStep],
    animateShutter: false,
    onCameraReady: () => setPreview('ready'),
    onMountError: () => setPreview('broken'),
  };

  async function capture(): Promise<RawPhoto> {
    // The shutter is silent where the law allows: the sound would prick the ears being read.
    const photo = await view.current
      ?.takePictureAsync({ quality: 0.9, imageType: 'jpg', shutterSound: false })
      .catch(() => undefined);
    if (!photo) throw new Failure('camera');
    return { uri: photo.uri };
  }

  const access = permission?.status === 'denied' ? 'refused' : permission ? 'unasked' : 'starting';
  return {
    status: permission?.granted ? preview : access,
    /** A camera left mounted behind another screen comes back black. */
    mounted: onShow && permission?.granted === true,
    attach,
    viewProps,
    capture,
    requestPermission,
    restart: () => setPreview('starting'),
    front,
    torch,
    toggleTorch: () => setTorch(!torch),
    flip() {
      setFront(!front);
      setZoomStep(0);
    },
    zoomIn: zoomStep < ZOOM_STEPS.length - 1 ? () => setZoomStep(zoomStep + 1) : undefined,
    zoomOut: zoomStep > 0 ? () => setZoomStep(zoomStep - 1) : undefined,
  } as const;
}
