import { Redirect } from 'expo-router';

import { CloseManifest } from '../../../components/manifest/CloseManifest';
import { getTourPath } from '../../../components/navigation';
import { TourLoader } from '../../../components/tours/TourLoader';

/** Ends on the manifest however the close arrives: this phone's response, a later delta, or another guide. */
function renderCloseManifest(tourView) {
  if (tourView.tour.status === 'closed') return <Redirect href={getTourPath(tourView.tour.id, 'manifest')} />;
  return <CloseManifest tourView={tourView} />;
}

export default function CloseManifestScreen() {
  return <TourLoader>{renderCloseManifest}</TourLoader>;
}
