import { useState } from 'react';

import { ConfirmDialog } from '../ui/ConfirmDialog';
import { IconTile } from '../ui/IconTile';
import { Row } from '../ui/Row';

/** A row whose action runs after a confirmation. The row's title is the default confirm label. */
export function ConfirmedActionRow({
  icon,
  tone,
  title,
  subtitle,
  disabled = false,
  dialog,
  onConfirm,
  onSuccess,
}) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row
        leading={<IconTile icon={icon} tone={disabled ? 'neutral' : tone} />}
        title={title}
        subtitle={subtitle}
        disabled={disabled}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          confirmLabel={title}
          {...dialog}
          isDestructive={tone === 'error'}
          onConfirm={onConfirm}
          onSuccess={onSuccess}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
