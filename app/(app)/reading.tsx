export { PhotoReadingScreen as default } from '@/components/scanner/PhotoReadingScreen';
