export { TranslateScreen as default } from '@/components/tabs/TranslateScreen';
