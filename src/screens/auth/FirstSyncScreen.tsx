import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Logo } from '../../components/common/Logo';
import { TextButton } from '../../components/common/TextButton';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { ErrorState } from '../../components/states/ErrorState';
import { sizes, spacing } from '../../constants/theme';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useSignOut } from '../../hooks/useSignOut';
import { createThemedStyles } from '../../hooks/useTheme';
import { NETWORK_ERROR_CODE } from '../../services/ApiError';
import { describeErrorCode } from '../../services/errorMessages';
import { selectIsOnline } from '../../store/selectors/sync';
import { synchronize } from '../../store/sync/syncActions';
import { HomePlaceholder } from './HomePlaceholder';

export function FirstSyncScreen(): ReactElement {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { confirmSignOut } = useSignOut();
  const isOnline = useAppSelector(selectIsOnline);
  const errorCode = useAppSelector(state => (isOnline ? state.sync.errorCode : NETWORK_ERROR_CODE));
  const [isRetrying, setIsRetrying] = useState(false);

  const retrySync = async (): Promise<void> => {
    setIsRetrying(true);
    await dispatch(synchronize());
    setIsRetrying(false);
  };

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <View style={styles.column}>
        <View style={styles.header}>
          <Logo />
          <TextButton
            label="Cancel"
            accessibilityLabel="Cancel and sign out"
            onPress={confirmSignOut}
          />
        </View>
        <ScrollContent>
          {errorCode === null || isRetrying ? (
            <HomePlaceholder />
          ) : (
            <ErrorState
              isOffline={!isOnline}
              title={isOnline ? "Your school didn't download" : "You're offline"}
              message={describeErrorCode(errorCode)}
              onRetry={retrySync}
            />
          )}
        </ScrollContent>
      </View>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
  },
}));
