import { Notice } from '../ui/Notice';

/** Precedes the fields of an editor whose tour is closed. The form stays, so that its input can be saved after a reopen. */
export function ClosedTourNotice() {
  return (
    <Notice
      tone="warning"
      icon="lock-closed"
      title="The manifest is closed"
      message="Reopen it to change this tour or its guests."
    />
  );
}
