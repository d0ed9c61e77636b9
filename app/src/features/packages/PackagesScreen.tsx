import { listRecords, moveExcess, type Class, type DeviceReader, type PackageWithBalance } from '@pilates/core';
import PencilIcon from 'lucide-react-native/icons/pencil';
import PlusIcon from 'lucide-react-native/icons/plus';
import TicketIcon from 'lucide-react-native/icons/ticket';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { deviceTimeZone } from '../../data/account';
import { useOverview } from '../../data/overview';
import { PendingBadge } from '../../data/PendingBadge';
import { useLocal } from '../../data/useLocal';
import { useSave } from '../../data/useSave';
import { useFormat } from '../../i18n/useFormat';
import { useRoutes, type ScreenOf } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card, Row } from '../../ui/layout';
import { Banner, EmptyState } from '../../ui/notices';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { PackageBalance } from './PackageBalance';
import { useBalances } from './useBalances';

const readClasses = (reader: DeviceReader, packageId: string): Promise<Class[]> =>
  listRecords(reader, 'classes', { of: packageId });

function Excess({ from, all }: { from: PackageWithBalance; all: PackageWithBalance[] }): ReactNode {
  const { t } = useTranslation();
  const save = useSave();
  const move = moveExcess(from, all, useLocal(readClasses, from.id) ?? [], deviceTimeZone());
  return (
    <>
      <Banner message={t('members.excess', { n: from.excess })} />
      {move && <Button label={t('members.moveExcess')} onPress={() => save(move.changes)} />}
    </>
  );
}

export function PackagesScreen({
  route: {
    params: { memberId },
  },
}: ScreenOf<'Packages'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const routes = useRoutes();
  const balances = useBalances(memberId);
  return (
    <Screen
      title={t('members.packages')}
      subtitle={useOverview().nameOf(memberId)}
      footer={
        <Button
          look="primary"
          icon={PlusIcon}
          label={t('members.addPackage')}
          onPress={() => routes.navigate('PackageForm', { memberId })}
        />
      }
    >
      {balances?.length === 0 && (
        <EmptyState icon={TicketIcon} title={t('members.noPackages')} message={t('members.noPackagesHint')} />
      )}
      {balances &&
        [...balances].reverse().map((each) => (
          <Card key={each.id}>
            <Row spread>
              <Text color="muted">{t('members.since', { date: format.date(each.startDate) })}</Text>
              <PendingBadge kind="packages" id={each.id} />
              <Button
                look="bare"
                iconOnly
                icon={PencilIcon}
                label={t('common.edit')}
                onPress={() => routes.navigate('PackageForm', { memberId, packageId: each.id })}
              />
            </Row>
            <PackageBalance balance={each} />
            {each.excess > 0 && <Excess from={each} all={balances} />}
          </Card>
        ))}
    </Screen>
  );
}
