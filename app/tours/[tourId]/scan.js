import { ClosedTourMessage } from '../../../components/scanner/ClosedTourMessage';
import { Scanner } from '../../../components/scanner/Scanner';
import { TourLoader } from '../../../components/tours/TourLoader';

function renderScanner(tourView) {
  if (tourView.tour.status === 'closed') return <ClosedTourMessage tourView={tourView} />;
  return <Scanner tourView={tourView} />;
}

export default function ScannerScreen() {
  return <TourLoader>{renderScanner}</TourLoader>;
}
