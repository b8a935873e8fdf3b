export { FieldGuideScreen as default } from '@/components/guide/FieldGuideScreen';
