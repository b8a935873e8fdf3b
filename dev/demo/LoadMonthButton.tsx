import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { Pill } from '@/components/ui/Pill';
import { useAction } from '@/hooks/useAction';
import { applyBackup } from '@/hooks/useBackup';
import { parseBackup } from '@/lib/backup/parse';
import { listDogs } from '@/lib/dogs/records';
import { toast } from '@/stores/feedback';
import { CAST } from './cast';
import { demoMonth } from './month';

async function loadMonth() {
  // A month made on another day has the same ids on other dates, so the two must not be merged.
  const loaded = (await listDogs()).some((dog) => CAST.some(({ id }) => id === dog.id));
  if (loaded) toast('The sample month is already here. Delete its dogs to load it afresh.');
  else await applyBackup(parseBackup(JSON.stringify(demoMonth(Date.now()))));
}

export function LoadMonthButton() {
  const { run, busy } = useAction(loadMonth);
  return <Pill icon={CalendarPlus} label="Load a month" disabled={busy} onPress={run} />;
}
