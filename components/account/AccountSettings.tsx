import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useAction } from '@/hooks/useAction';
import { t } from '@/i18n';
import { confirm, toast } from '@/stores/feedback';
import { deleteAccount, signOut } from '@/stores/session';
import { Group } from '../settings/Group';
import { ListRow } from '../ui/ListRow';

const EXITS = {
  signOut: { action: signOut, icon: LogOut, tone: 'violet' },
  delete: { action: deleteAccount, icon: UserRoundX, tone: 'red' },
} as const;

function ExitRow({ name }: { name: keyof typeof EXITS }) {
  const { action, icon, tone } = EXITS[name];
  const label = t(`account.${name}.label`);
  const exit = useAction(async () => {
    await action();
    toast(t(`account.${name}.done`));
  });
  const ask = () =>
    confirm({
      title: t(`account.${name}.question`),
      message: t(`account.${name}.warning`),
      confirmLabel: label,
      destructive: name === 'delete',
    });
  return (
    <ListRow
      icon={icon}
      tone={tone}
      label={label}
      disabled={exit.busy}
      onPress={async () => (await ask()) && exit.run()}
      busy={exit.busy}
    />
  );
}

export function AccountSettings({ email }: { email: string }) {
  return (
    <Group label={t('account.title')}>
      <ListRow icon={UserRound} tone="plain" label={t('account.signedIn')} detail={email} />
      <ExitRow name="signOut" />
      <ExitRow name="delete" />
    </Group>
  );
}
