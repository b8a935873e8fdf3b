export { GuidedScreen as default } from '@/components/scanner/GuidedScreen';
