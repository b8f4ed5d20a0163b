import { useEffect, useState } from 'react';

import { useSession } from './useSession';

/** The location stamp for a form, or null. It is requested on mount, so that a submit never waits for it. */
export function usePosition() {
  const { getPosition } = useSession().checkIn;
  const [position, setPosition] = useState(null);

  useEffect(() => {
    getPosition().then(setPosition);
  }, [getPosition]);

  return position;
}
