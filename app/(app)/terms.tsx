export { TermsScreen as default } from '@/components/premium/TermsScreen';
