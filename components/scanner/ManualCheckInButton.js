import { returnToTour } from '../navigation';
import { Button } from '../ui/Button';

export function ManualCheckInButton({ tourId, ...buttonProps }) {
  return (
    <Button
      label="Manual check-in"
      variant="outlined"
      onPress={() => returnToTour(tourId, { focus: 'search' })}
      {...buttonProps}
    />
  );
}
