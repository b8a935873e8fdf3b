import type { ReactNode } from 'react';
import { goBack } from '@/hooks/navigation';
import { useSaveScan } from '@/hooks/useSaveScan';
import { t } from '@/i18n';
import type { Dog } from '@/lib/dogs/profile';
import type { Finding } from '@/lib/scans/scan';
import { AskAboutScan } from '../chat/AskAboutScan';
import { Button } from '../ui/Button';
import { Row } from '../ui/Layout';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Disclaimer } from './Disclaimer';

interface Props {
  dog: Dog;
  /** Null when there is nothing to save. */
  finding: Finding | null;
  /** Whether showing the result already used a scan. */
  spent: boolean;
  action?: ReactNode;
  children: ReactNode;
}

/** The frame of any unsaved result: Save, Scan again and the disclaimer. */
export function ResultScreen({ dog, finding, spent, action, children }: Props) {
  const save = useSaveScan(dog.id, finding, spent);
  const footer = (
    <>
      <Row align="stretch">
        <Button grow variant={finding ? 'secondary' : 'primary'} label={t('scans.again')} onPress={goBack} />
        {finding && <Button grow label={t('scans.save')} onPress={save.run} />}
      </Row>
      {finding ? (
        <Disclaimer source={finding.source} />
      ) : (
        !spent && (
          <Text variant="caption" centred>
            {t('scans.free')}
          </Text>
        )
      )}
    </>
  );
  return (
    <Screen title={t('scans.title', { name: dog.name })} onBack={goBack} action={action} footer={footer}>
      {children}
      {finding && <AskAboutScan finding={finding} dogId={dog.id} />}
    </Screen>
  );
}
