import { Notice } from '../ui/Notice';

export function RemarkNotice({ guest }) {
  return guest.remark ? <Notice icon="chatbox-ellipses" message={guest.remark} /> : null;
}
