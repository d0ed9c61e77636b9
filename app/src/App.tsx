import { useEffect, useMemo, useState, useSyncExternalStore, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { finishErasing, onAccountChange, storedAccount, type Account } from './data/account';
import { currentLocale, speak } from './i18n/language';
import { SignedIn } from './navigation/SignedIn';
import { SignedOutStack } from './navigation/stacks';

export function App(): ReactNode {
  const [hasWords, setHasWords] = useState(false);
  const stored = useSyncExternalStore(onAccountChange, storedAccount);
  const account = useMemo(() => (stored ? (JSON.parse(stored) as Account) : undefined), [stored]);

  useEffect(() => {
    void finishErasing();
    void speak(currentLocale()).then(() => setHasWords(true));
  }, []);

  return (
    <SafeAreaProvider>
      {hasWords && (account ? <SignedIn key={account.id} account={account} /> : <SignedOutStack />)}
    </SafeAreaProvider>
  );
}
