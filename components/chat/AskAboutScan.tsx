import type { Finding } from '@/lib/scans/scan';

export const AskAboutScan = (_props: { finding: Finding; dogId: string }) => null;
