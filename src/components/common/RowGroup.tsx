import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { Card } from './Card';

/** A card of rows with dividers between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { paddingVertical: 0 },
  divider: { height: 1, backgroundColor: colors.border },
}));
