import { Children, Fragment, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../styles/theme';
import { spacing } from '../../styles/tokens';
import { Card } from '../common/Card';

/** A card that draws a divider between its `children`. */
export function RowGroup({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.map(children, (row, index) => (
        <Fragment>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  group: { padding: 0 },
  divider: {
    height: 1,
    marginHorizontal: spacing.lg,
    backgroundColor: colors.border,
  },
}));
