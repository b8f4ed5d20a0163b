import { Manifest } from '../../../components/manifest/Manifest';
import { OpenTourMessage } from '../../../components/manifest/OpenTourMessage';
import { TourLoader } from '../../../components/tours/TourLoader';

function renderManifest(tourView, refresh) {
  if (tourView.tour.status === 'open') return <OpenTourMessage title="Manifest" tour={tourView.tour} />;
  return <Manifest tourView={tourView} refresh={refresh} />;
}

export default function ManifestScreen() {
  return <TourLoader>{renderManifest}</TourLoader>;
}
