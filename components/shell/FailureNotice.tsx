import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { describeFailure, kindOfFailure } from '@/lib/failure';
import { Notice } from '../ui/Notice';

export function FailureNotice({ error, children }: { error: unknown; children?: ReactNode }) {
  const { title, advice } = describeFailure(error);
  return (
    <Notice
      tone="amber"
      icon={kindOfFailure(error) === 'offline' ? WifiOff : CircleAlert}
      title={title}
      message={advice}
    >
      {children}
    </Notice>
  );
}
