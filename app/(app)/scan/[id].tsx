export { SavedScanScreen as default } from '@/components/scans/SavedScanScreen';
