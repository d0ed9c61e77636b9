import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';
import { MAX_CONTENT_WIDTH, space, themed } from './theme';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  /** A tab or a side pane: a large title and no way back. */
  root?: boolean;
  actions?: ReactNode;
  /** The main action, kept within the thumb's reach. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls itself. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Screen({ title, subtitle, root, actions, footer, scroll = true, children }: ScreenProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  // Inside a tab, the tab bar already clears the home bar.
  const bottom = navigation.getParent() ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.screen, { paddingTop: insets.top }]}>
      <Row gap="xs" style={[styles.column, styles.header, !root && styles.headerWithBack]}>
        {!root && (
          <Button
            look="bare"
            iconOnly
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <View style={styles.fill}>
          {!!subtitle && (
            <Text variant="caption" color="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
          <Text variant={root ? 'title' : 'heading'} role="heading" numberOfLines={2}>
            {title}
          </Text>
        </View>
        {actions}
      </Row>
      {scroll ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.column, styles.content, { paddingBottom: space.xl + bottom }]}
        >
          {children}
        </ScrollView>
      ) : (
        <Column grow gap="md" style={styles.column}>
          {children}
        </Column>
      )}
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: space.md + bottom }]}>
          <Column style={styles.column}>{footer}</Column>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center', paddingHorizontal: space.lg },
  header: { paddingVertical: space.md },
  headerWithBack: { paddingLeft: space.xs },
  content: { gap: space.lg },
  footer: { paddingTop: space.md, borderTopWidth: 1, borderColor: colors.line, backgroundColor: colors.surface },
}));
