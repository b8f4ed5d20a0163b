import { TourListScreen } from '../../components/tours/TourListScreen';

export default function TourListRoute() {
  return <TourListScreen />;
}
