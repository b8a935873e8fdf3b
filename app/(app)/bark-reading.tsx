export { BarkReadingScreen as default } from '@/components/bark/BarkReadingScreen';
