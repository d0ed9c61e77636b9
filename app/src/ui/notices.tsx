import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { radius, space, tones, useColors, type Tone } from './theme';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const { ink, ground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[ground] }]}>
      <Text variant="caption" color={ink}>
        {label}
      </Text>
    </View>
  );
}

export function Banner({
  message,
  tone = 'caution',
  action,
}: {
  message: string;
  tone?: Tone;
  action?: ReactNode;
}): ReactNode {
  const { ink, ground } = tones[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.banner, { backgroundColor: useColors()[ground] }]}
    >
      <Icon glyph={tone === 'caution' || tone === 'danger' ? TriangleAlert : Info} color={ink} size={16} />
      <Column grow>
        <Text color={ink}>{message}</Text>
      </Column>
      {action}
    </Row>
  );
}

export function EmptyState({
  icon,
  title,
  message,
  action,
}: {
  icon: Glyph;
  title: string;
  message?: string;
  action?: ReactNode;
}): ReactNode {
  return (
    <Column gap="md" style={styles.empty}>
      <Icon glyph={icon} color="accent" size={40} />
      <Text variant="heading" style={styles.centred}>
        {title}
      </Text>
      {!!message && (
        <Text color="muted" style={styles.centred}>
          {message}
        </Text>
      )}
      {action}
    </Column>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', borderRadius: radius.pill, paddingHorizontal: space.sm, paddingVertical: 2 },
  banner: { borderRadius: radius.control, paddingHorizontal: space.md, paddingVertical: space.sm },
  empty: { alignItems: 'center', paddingVertical: 48, paddingHorizontal: space.lg },
  centred: { textAlign: 'center' },
});
