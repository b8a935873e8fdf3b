import type { ReactNode } from 'react';
import { t } from '@/i18n';
import type { BodyCues } from '@/lib/scans/body';
import type { Finding } from '@/lib/scans/scan';
import { type Part, PARTS } from '@shared/body/vocabulary';
import { ResultCard } from '../scans/ResultCard';
import { TipPanel } from '../scans/TipPanel';
import { CueRows } from './CueRows';
import { SafetyFlags } from './SafetyFlags';
import { WhyPanel } from './WhyPanel';

interface Props {
  finding: Finding<BodyCues>;
  name: string;
  /** Left out for a saved scan, which cannot change. */
  onCorrect?(part: Part): void;
  /** Sits under the tip. */
  children?: ReactNode;
}

/** A body reading in full, fresh or saved. */
export function BodyReport({ finding, name, onCorrect, children }: Props) {
  const { cues, flags, anatomy, corrected } = finding.cues;
  const count = PARTS.filter((part) => cues[part].role === 'supports').length;
  const pose = Object.fromEntries(PARTS.map((part) => [part, cues[part].value]));
  const rows = { cues, corrected, onCorrect };
  return (
    <>
      <ResultCard finding={finding} summary={t('scanner.agree', { count })} pose={pose} anatomy={anatomy} />
      <SafetyFlags flags={flags} name={name} />
      <CueRows parts={['ears', 'tail', 'posture']} {...rows} />
      <TipPanel tip={finding.tip}>{children}</TipPanel>
      <WhyPanel explanation={finding.explanation} cues={cues} />
      <CueRows parts={['eyes', 'mouth', 'head', 'hackles']} {...rows} />
    </>
  );
}
