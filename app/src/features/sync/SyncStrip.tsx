import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useRoutes } from '../../navigation/routes';
import { ListRow } from '../../ui/ListRow';
import { space, useColors } from '../../ui/theme';
import { useSyncStatus } from './useSyncStatus';

export function SyncStrip(): ReactNode {
  const routes = useRoutes();
  const { headline } = useSyncStatus();
  const { cautionSoft } = useColors();
  return (
    !!headline && (
      <View style={{ backgroundColor: cautionSoft, paddingHorizontal: space.lg }}>
        <ListRow title={headline} onPress={() => routes.navigate('Sync')} />
      </View>
    )
  );
}
