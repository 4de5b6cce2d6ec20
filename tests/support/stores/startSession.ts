import { type PhoneOptions, readStorage } from '../createPhone';
import { launchStores } from '../launchStores';

/** Launches the stores and starts a manual session. */
export async function startSession(options?: PhoneOptions) {
  const launched = await launchStores(options);
  const { phone, stores } = launched;
  stores.session.start(null);
  return {
    ...launched,
    session: stores.session,
    advanceSeconds: (seconds: number) => phone.clock.advance(seconds * 1000),
    listSessions: () => readStorage(phone).sessions.listFinished(),
  };
}
