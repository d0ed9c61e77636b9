import { Children, Fragment, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { radius, space, themed } from './theme';

type StackProps = ViewProps & { gap?: keyof typeof space; grow?: boolean };

const growing = { flex: 1, minWidth: 0 };

export function Column({ gap = 'sm', grow, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[{ gap: space[gap] }, grow && growing, style]} />;
}

export function Row({ wrap, spread, style, ...props }: StackProps & { wrap?: boolean; spread?: boolean }): ReactNode {
  const styles = useStyles();
  return <Column {...props} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />;
}

export function Card({ highlighted, style, ...props }: StackProps & { highlighted?: boolean }): ReactNode {
  const styles = useStyles();
  return <Column {...props} style={[styles.card, styles.padded, highlighted && styles.highlighted, style]} />;
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A card of rows with a line between each two. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children);
  if (rows.length === 0) return null;
  return (
    <View style={styles.card}>
      {Children.map(rows, (row, index) => (
        <Fragment>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Column>
      <Row spread>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  card: {
    backgroundColor: colors.surface,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.line,
    paddingHorizontal: space.lg,
  },
  padded: { paddingVertical: space.lg },
  highlighted: { borderWidth: 2, borderColor: colors.accent },
  divider: { height: 1, backgroundColor: colors.line },
}));
