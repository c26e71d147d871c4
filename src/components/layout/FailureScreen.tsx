import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../hooks/useTheme';
import { ErrorState } from '../states/ErrorState';

/** An error that takes the place of the whole app. */
export function FailureScreen(props: ComponentProps<typeof ErrorState>): ReactElement {
  return (
    <View style={useStyles().screen}>
      <ErrorState {...props} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
