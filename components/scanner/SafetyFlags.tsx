import Hand from 'lucide-react-native/icons/hand';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { t } from '@/i18n';
import type { Flags } from '@shared/contracts/evidence';
import { Notice } from '../ui/Notice';

export function SafetyFlags({ flags: { seeVet, giveSpace }, name }: { flags: Flags; name: string }) {
  return (
    <>
      {seeVet && (
        <Notice
          tone="red"
          icon={Stethoscope}
          title={t(`scanner.seeVet.${seeVet.when}`)}
          message={t(`scanner.concerns.${seeVet.concern}.why`)}
        />
      )}
      {giveSpace && (
        <Notice
          tone="amber"
          icon={Hand}
          title={t('scanner.giveSpace.title')}
          message={t('scanner.giveSpace.message', { name })}
        />
      )}
    </>
  );
}
