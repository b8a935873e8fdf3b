import { Keyboard } from 'react-native';
import { useAction } from '@/hooks/useAction';
import { useClicker } from '@/hooks/useClicker';
import { useActiveDog } from '@/hooks/useDogs';
import { t } from '@/i18n';
import type { Dog } from '@/lib/dogs/profile';
import { endSession } from '@/lib/training/records';
import { cueSchema } from '@/lib/training/session';
import { toast } from '@/stores/feedback';
import { useCueDrafts } from '@/stores/training';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Field';
import { Column } from '../ui/Layout';
import { ScrollArea } from '../ui/Screen';
import { Text } from '../ui/Text';
import { ClickButton } from './ClickButton';
import { PastSessions, sessionTime } from './PastSessions';
import { Readout } from './Readout';

function OpenSession({ dog }: { dog: Dog }) {
  const { session, click } = useClicker(dog.id);
  const count = session?.clicks ?? 0;
  const draft = useCueDrafts((drafts) => drafts[dog.id] ?? '');
  const setDraft = (text: string) => useCueDrafts.setState({ [dog.id]: text });
  const cue = cueSchema.safeParse(draft);

  const end = useAction(async () => {
    if (!session || !cue.success || !(await endSession(session.id, cue.data))) return;
    setDraft('');
    Keyboard.dismiss();
    toast(t('train.clicker.saved'));
  });

  return (
    <>
      <ClickButton onClick={click} />
      <Column gap="none">
        <Readout value={count} unit={t('train.clicker.unit', { count })} />
        <Text variant="supporting" centred>
          {session ? t('train.clicker.since', { time: sessionTime(session) }) : t('train.clicker.hint')}
        </Text>
      </Column>
      <TextField
        label={t('train.clicker.cue')}
        placeholder={t('train.clicker.cueExample')}
        value={draft}
        onChangeText={setDraft}
        error={cue.error?.issues[0]?.message}
        returnKeyType="done"
      />
      <Button
        variant="secondary"
        label={t('train.clicker.end')}
        disabled={!session}
        busy={end.busy}
        onPress={end.run}
      />
    </>
  );
}

export function ClickerPane() {
  const dog = useActiveDog();
  return (
    <ScrollArea>
      <OpenSession dog={dog} />
      <PastSessions key={dog.id} dog={dog} />
    </ScrollArea>
  );
}
