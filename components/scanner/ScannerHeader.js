import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { calculateProgressPercent } from '../../lib/domain/totals';
import { useClock } from '../../lib/hooks/session/useClock';
import { usePreference } from '../../lib/hooks/session/usePreference';
import { useContentInset } from '../../lib/hooks/ui/useContentInset';
import { formatDepartureWithProgress } from '../../lib/text/dates';
import { SPACING, useColors } from '../../lib/theme';
import { SyncChip } from '../sync/SyncChip';
import { IconButton } from '../ui/IconButton';
import { ProgressBar } from '../ui/ProgressBar';
import { TitleBar } from '../ui/ScreenHeader';

export const ScannerHeader = memo(function ScannerHeader({ tour, totals }) {
  const colors = useColors();
  const clock = useClock();
  const { top } = useSafeAreaInsets();
  const paddingHorizontal = useContentInset();
  const [isSoundEnabled, setIsSoundEnabled] = usePreference('isSoundEnabled');

  const soundButton = (
    <IconButton
      icon={isSoundEnabled ? 'volume-high-outline' : 'volume-mute-outline'}
      label={isSoundEnabled ? 'Turn sounds off' : 'Turn sounds on'}
      isOnHero
      onPress={() => setIsSoundEnabled(!isSoundEnabled)}
    />
  );

  return (
    <LinearGradient
      colors={[colors.cameraScrim, colors.cameraScrimEnd]}
      locations={[0.72, 1]}
      style={[styles.header, { paddingHorizontal, paddingTop: top + SPACING.sm }]}
    >
      <TitleBar
        title={tour.name}
        titleVariant="smallHeading"
        subtitle={formatDepartureWithProgress(tour, totals, clock)}
        actions={soundButton}
        isHero
        isModal
      />
      <ProgressBar percent={calculateProgressPercent(totals)} isOnHero />
      <View style={styles.syncStatus}>
        <SyncChip />
      </View>
    </LinearGradient>
  );
});

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
  syncStatus: { minHeight: 28, alignItems: 'center' },
});
