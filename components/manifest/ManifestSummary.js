import { StyleSheet, View } from 'react-native';

import { formatNumber } from '../../lib/domain/digits';
import { useClock } from '../../lib/hooks/session/useClock';
import { formatPeople } from '../../lib/text/counts';
import { describeClose } from '../../lib/text/manifest';
import { SPACING } from '../../lib/theme';
import { StatusCounters } from '../tourParts/StatusCounters';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { LabeledCount } from './LabeledCount';

/** The frozen totals, and the current head count when override notes have changed it. */
export function ManifestSummary({ manifest, overriddenHeadCount }) {
  const clock = useClock();

  return (
    <Card>
      <View style={styles.closedBy}>
        <Icon name="lock-closed" size={15} color="textMuted" />
        <Text variant="caption" color="textMuted" isScaleCapped style={styles.closedByText}>
          {describeClose(manifest, clock)}
        </Text>
      </View>
      <View style={styles.counts}>
        <LabeledCount label="Checked in at close" value={formatPeople(manifest.totals.pax_checked_in)} />
        {overriddenHeadCount !== null && (
          <LabeledCount
            label="With overrides"
            value={formatNumber(overriddenHeadCount)}
            color="checkedIn"
            align="right"
          />
        )}
      </View>
      <StatusCounters totals={manifest.totals} />
    </Card>
  );
}

const styles = StyleSheet.create({
  closedBy: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  closedByText: { flex: 1 },
  counts: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between', gap: SPACING.sm },
});
