import { useLocalSearchParams } from 'expo-router';

import { NoteListScreen } from '../../../components/manifest/NoteListScreen';

export default function NoteListRoute() {
  const { tourId } = useLocalSearchParams();
  return <NoteListScreen tourId={tourId} />;
}
