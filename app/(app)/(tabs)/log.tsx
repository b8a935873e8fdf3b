export { LogScreen as default } from '@/components/tabs/LogScreen';
