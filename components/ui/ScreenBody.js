import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useContentInset } from '../../lib/hooks/ui/useContentInset';
import { SPACING, useColors } from '../../lib/theme';

/** Returns the themed pull-to-refresh control for a result of useRefresh. */
export function useRefreshControl(refresh, topInset = 0) {
  const colors = useColors();
  return (
    refresh && (
      <RefreshControl
        refreshing={refresh.isRetrying}
        onRefresh={refresh.retryRefresh}
        progressViewOffset={topInset}
        tintColor={colors.primary}
        colors={[colors.primary]}
        progressBackgroundColor={colors.surface}
      />
    )
  );
}

/** The scrolling content of a screen. With `refresh`, it can be pulled to refresh. */
export function ScreenBody({ refresh, contentStyle, children, ...scrollViewProps }) {
  const { bottom } = useSafeAreaInsets();
  const paddingHorizontal = useContentInset();
  const refreshControl = useRefreshControl(refresh);

  return (
    <ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[
        styles.content,
        { paddingHorizontal, paddingBottom: SPACING.lg + bottom },
        contentStyle,
      ]}
      tabIndex={0}
      {...scrollViewProps}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.lg },
});
