/** A tone names a foreground color and the background that it is readable on. */
export const TONES = {
  neutral: { color: 'textMuted', background: 'surfaceVariant' },
  primary: { color: 'onPrimaryContainer', background: 'primaryContainer' },
  info: { color: 'booked', background: 'bookedContainer' },
  success: { color: 'checkedIn', background: 'checkedInContainer' },
  warning: { color: 'noShow', background: 'noShowContainer' },
  error: { color: 'rejected', background: 'rejectedContainer' },
  hero: { color: 'onHero', background: 'heroControl' },
};

export const STATUS_APPEARANCE = {
  booked: { tone: 'info', icon: 'ticket', actionIcon: 'arrow-undo-outline' },
  checked_in: { tone: 'success', icon: 'checkmark-circle', actionIcon: 'checkmark-circle-outline' },
  no_show: { tone: 'warning', icon: 'time', actionIcon: 'time-outline' },
  rejected: { tone: 'error', icon: 'close-circle', actionIcon: 'close-circle-outline' },
};

export const SCAN_APPEARANCE = {
  success: {
    color: 'onScanSuccess',
    background: 'scanSuccess',
    rowIconColor: 'heroProgress',
    icon: 'checkmark-circle',
  },
  warning: {
    color: 'onScanWarning',
    background: 'scanWarning',
    rowIconColor: 'scanWarning',
    icon: 'alert-circle',
  },
  error: { color: 'onScanError', background: 'scanError', rowIconColor: 'cameraError', icon: 'close-circle' },
};

export const BUTTON_APPEARANCE = {
  filled: { color: 'onPrimary', background: 'primary' },
  tonal: TONES.primary,
  outlined: { color: 'text', background: 'transparent', border: 'outline' },
  text: { color: 'onPrimaryContainer', background: 'transparent' },
  destructive: { color: 'surface', background: 'rejected' },
  camera: { color: 'onHero', background: 'cameraControl' },
  cameraSelected: { color: 'camera', background: 'onHero' },
  disabled: { color: 'outline', background: 'surfaceVariant' },
};
