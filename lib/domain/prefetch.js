import { shiftDate } from './calendar';

export function listPrefetchDates(today) {
  return [today, shiftDate(today, 1), shiftDate(today, -1)];
}

/** Whether the tour's guests are kept on the device without the user opening it. */
export function isPrefetchedTour(tour, today) {
  const isFinished = tour.tour_date < today && tour.status === 'closed';
  return listPrefetchDates(today).includes(tour.tour_date) && !isFinished;
}
