export { AppLayout as default } from '@/components/shell/AppLayout';

export const unstable_settings = { anchor: '(tabs)' };
