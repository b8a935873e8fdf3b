import FlaskConical from 'lucide-react-native/icons/flask-conical';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Ruler from 'lucide-react-native/icons/ruler';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { t } from '@/i18n';
import type { Finding } from '@/lib/scans/scan';
import { Tag } from '../ui/Tag';

const LOOKS = {
  ai: { icon: Sparkles, tone: 'teal' },
  rules: { icon: Ruler, tone: 'plain' },
  guided: { icon: ListChecks, tone: 'plain' },
  demo: { icon: FlaskConical, tone: 'amber' },
} as const;

/** Says who answered. Only a real model gets the sparkle. */
export function SourceTag({ source, aiLabel }: { source: Finding['source']; aiLabel?: string }) {
  return <Tag {...LOOKS[source]} label={(source === 'ai' && aiLabel) || t(`common.sources.${source}`)} />;
}
