export { WalkSummaryScreen as default } from '@/components/walks/WalkSummaryScreen';
