import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../lib/domain/digits';
import { calculateProgressPercent } from '../../lib/domain/totals';
import { formatPeople } from '../../lib/text/counts';
import { SPACING } from '../../lib/theme';
import { ProgressBar } from '../ui/ProgressBar';
import { Text } from '../ui/Text';

/** People checked in, of those expected. */
export function HeadCountLine({ totals, suffix = '', trailing, isOnHero = false }) {
  const color = isOnHero ? 'onHero' : 'text';

  return (
    <View style={styles.line}>
      <Text variant="title" color={color} isScaleCapped style={styles.text}>
        {`${formatNumber(totals.pax_checked_in)} `}
        <Text color={isOnHero ? 'onHeroMuted' : 'textMuted'} style={styles.detail}>
          {`of ${formatPeople(totals.pax_expected)}${suffix} · `}
          <Text variant="rowTitle" color={color}>{`${calculateProgressPercent(totals)}%`}</Text>
        </Text>
      </Text>
      {trailing}
    </View>
  );
}

/** A HeadCountLine above the progress bar. */
export function HeadCount({ totals, suffix }) {
  return (
    <View style={styles.headCount}>
      <HeadCountLine totals={totals} suffix={suffix} />
      <ProgressBar percent={calculateProgressPercent(totals)} />
    </View>
  );
}

const styles = StyleSheet.create({
  headCount: { gap: SPACING.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, fontVariant: ['tabular-nums'] },
  detail: { letterSpacing: 0, fontVariant: ['proportional-nums'] },
});
