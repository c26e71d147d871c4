import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import { useContentPadding } from '../../hooks/useContentPadding';
import { useRefreshControl } from '../../hooks/useRefreshControl';

interface ContentListProps<T> extends FlashListProps<T> {
  hasFloatingButton?: boolean;
  ref?: Ref<FlashListRef<T>>;
}

function Separator(): ReactElement {
  return <View style={styles.separator} />;
}

/** A screen's virtualised list of cards, which syncs when pulled down. */
export function ContentList<T>({ hasFloatingButton, ...props }: ContentListProps<T>): ReactElement {
  return (
    <FlashList
      ItemSeparatorComponent={Separator}
      contentContainerStyle={useContentPadding({ hasFloatingButton })}
      refreshControl={useRefreshControl()}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // It would hold the old first row in view when a search or a sync adds rows above it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: spacing.sm },
});
