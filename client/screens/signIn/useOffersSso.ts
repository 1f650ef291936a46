import { useEffect, useState } from 'react';

import { useAppDispatch } from '@/store/hooks';
import { offersSso } from '@/store/session';

const ASK_AGAIN_MS = 5000;

/** False until the server has said so. It keeps asking while there is no answer. */
export function useOffersSso(): boolean {
  const dispatch = useAppDispatch();
  const [answer, setAnswer] = useState<boolean | null>(null);

  useEffect(() => {
    if (answer !== null) return;
    const ask = (): void => void dispatch(offersSso()).then(setAnswer, () => undefined);
    ask();
    const timer = setInterval(ask, ASK_AGAIN_MS);
    return () => clearInterval(timer);
  }, [dispatch, answer]);

  return answer === true;
}
