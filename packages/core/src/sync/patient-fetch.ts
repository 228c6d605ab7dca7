const SILENCE_MS = 15_000;

/** Gives up on silence, never on slowness: a reply may take any time while it keeps coming. */
export const patientFetch: typeof fetch = async (input, init) => {
  const giveUp = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  function heard() {
    clearTimeout(timer);
    timer = setTimeout(() => giveUp.abort(), SILENCE_MS);
  }

  try {
    heard();
    const response = await fetch(input, { ...init, signal: giveUp.signal });
    const reader = response.clone().body?.getReader();
    do heard();
    while ((await reader?.read())?.done === false);
    return response;
  } finally {
    clearTimeout(timer);
  }
};
