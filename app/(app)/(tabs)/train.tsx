export { TrainScreen as default } from '@/components/tabs/TrainScreen';
