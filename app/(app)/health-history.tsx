export { HistoryScreen as default } from '@/components/health/HistoryScreen';
