import { useEffect, useEffectEvent, useState } from 'react';
import { useTextParam } from '../../navigation/params';

const PAUSE_MS = 300;

/** A field's text, which goes into the address at each pause in typing, and at once when emptied. */
export function useTypedParam(name: string) {
  const [settled = '', settle] = useTextParam(name);
  const [typed, setTyped] = useState(settled);

  // Back, a link and the palette change the address from outside.
  const [known, setKnown] = useState(settled);
  if (known !== settled) {
    setKnown(settled);
    setTyped(settled);
  }

  const onPause = useEffectEvent(() => settle(typed));
  useEffect(() => {
    if (typed === settled) return;
    const timer = setTimeout(onPause, typed ? PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [typed, settled]);

  return { typed, setTyped, settled, settle };
}
