import { t } from '@/i18n';
import type { Finding } from '@/lib/scans/scan';
import { Text } from '../ui/Text';

export function Disclaimer({ source }: Pick<Finding, 'source'>) {
  const withoutAi = source === 'guided' || source === 'rules';
  return (
    <Text variant="caption" centred>
      {t(withoutAi ? 'scans.notAVet' : 'common.disclaimer')}
    </Text>
  );
}
