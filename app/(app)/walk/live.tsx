export { LiveWalkScreen as default } from '@/components/walks/LiveWalkScreen';
