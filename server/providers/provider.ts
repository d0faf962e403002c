export interface ProviderAnswer {
  ok: boolean;
  status: number;
  text: string;
}

/**
 * One call to an outside service. Its address and headers hold credentials, so
 * no redirect is followed and an error says only what kind it was.
 */
export async function askProvider(
  url: string,
  request: RequestInit,
  waitMs: number,
): Promise<ProviderAnswer> {
  try {
    const signal = AbortSignal.timeout(waitMs);
    const reply = await fetch(url, {...request, redirect: 'manual', signal});
    return {ok: reply.ok, status: reply.status, text: await reply.text()};
  } catch (error) {
    const {name, cause} = error as Error & {cause?: {code?: string}};
    throw new Error(`no answer (${cause?.code ?? name})`);
  }
}
