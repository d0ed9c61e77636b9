import Calendar from 'lucide-react-native/icons/calendar-days';
import Settings from 'lucide-react-native/icons/settings';
import Sun from 'lucide-react-native/icons/sun';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { pressedStyle, space, themed } from '../ui/theme';
import type { TabRoutes } from './routes';

const tabs = {
  Today: { icon: Sun, label: 'tab.today' },
  Schedule: { icon: Calendar, label: 'tab.schedule' },
  Members: { icon: Users, label: 'tab.members' },
  Settings: { icon: Settings, label: 'tab.settings' },
} as const;

export function TabBar({
  names,
  selected,
  onSelect,
}: {
  names: string[];
  selected: number;
  onSelect: (index: number) => void;
}): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
      {names.map((name, index) => {
        const { icon, label } = tabs[name as keyof TabRoutes];
        const isSelected = index === selected;
        const color = isSelected ? 'accent' : 'muted';
        return (
          <Pressable
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(index)}
            style={({ pressed }) => [styles.tab, pressed && pressedStyle]}
          >
            <Icon glyph={icon} color={color} size={22} />
            <Text variant="caption" color={color} style={isSelected && styles.selected}>
              {t(label)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, maxWidth: 160, alignItems: 'center', gap: 2, paddingVertical: space.sm },
  selected: { fontWeight: '700' },
}));
