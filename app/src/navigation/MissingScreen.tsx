import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/notices';
import { Screen } from '../ui/Screen';

export function MissingScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title="">
      <EmptyState icon={SearchX} title={t('common.missing')} message={t('common.missingHint')} />
    </Screen>
  );
}
