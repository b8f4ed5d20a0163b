import { memo } from 'react';

import { Chip } from '../ui/Chip';

const CHIP_BY_STATUS = {
  open: { label: 'Open', icon: 'radio-button-on', tone: 'success' },
  closed: { label: 'Closed', icon: 'lock-closed', tone: 'neutral' },
};

export const TourStatusChip = memo(function TourStatusChip({ status, isOnHero = false }) {
  const { label, icon, tone } = CHIP_BY_STATUS[status];
  return <Chip label={label} icon={icon} tone={isOnHero ? 'hero' : tone} />;
});
