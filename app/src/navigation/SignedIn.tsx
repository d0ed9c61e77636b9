import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { leaveAccount, type Account } from '../data/account';
import { OverviewProvider } from '../data/overview';
import { openWorkspace, WorkspaceContext, type Workspace } from '../data/workspace';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/notices';
import { SignedInStack } from './stacks';

export function SignedIn({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const [workspace, setWorkspace] = useState<Workspace | 'failed'>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const opening = openWorkspace(account).catch(() => 'failed' as const);
    void opening.then(setWorkspace);
    return () => void opening.then((opened) => (opened === 'failed' ? undefined : opened.close()));
  }, [account, attempt]);

  if (workspace === 'failed') {
    return (
      <EmptyState
        icon={TriangleAlert}
        title={t('account.cannotOpen')}
        action={<Button label={t('common.tryAgain')} onPress={() => setAttempt(attempt + 1)} />}
      />
    );
  }
  const waiting = (
    <EmptyState
      icon={CloudOff}
      title={t('account.fetching')}
      action={<Button label={t('account.signOut')} onPress={() => leaveAccount(account)} />}
    />
  );
  return (
    workspace && (
      <WorkspaceContext value={workspace}>
        <OverviewProvider fallback={waiting}>
          <SignedInStack />
        </OverviewProvider>
      </WorkspaceContext>
    )
  );
}
