import { useLocalSearchParams } from 'expo-router';

import { NoteForm } from '../../../components/manifest/NoteForm';
import { OpenTourMessage } from '../../../components/manifest/OpenTourMessage';
import { TourLoader } from '../../../components/tours/TourLoader';

export default function OverrideNoteScreen() {
  const { guestId, alertId } = useLocalSearchParams();

  // A reopened tour keeps its manifest, so the form and its text stay, and the server's refusal explains.
  function renderNoteForm(tourView) {
    if (!tourView.manifest) return <OpenTourMessage title="Override note" tour={tourView.tour} />;
    return <NoteForm tourView={tourView} guestId={guestId} alertId={alertId} />;
  }

  return <TourLoader>{renderNoteForm}</TourLoader>;
}
