import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORAGE_NAME } from '@/constants/storage';

const KEY = `${STORAGE_NAME}.account`;

type Listener = (email: string | null) => Promise<void>;
let listener: Listener | undefined;

export function onAccountChanged(next: Listener) {
  listener = next;
}

/** Who is signed in. It is kept beside the session, so that start-up needs neither the SDK nor the network. */
export const loadAccount = () => AsyncStorage.getItem(KEY);

export async function noteAccount(email: string | null) {
  if (email === (await loadAccount())) return;
  await listener?.(email);
  await (email ? AsyncStorage.setItem(KEY, email) : AsyncStorage.removeItem(KEY));
}
