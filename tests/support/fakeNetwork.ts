import { startFakeNetwork, type FakeNetwork, type FakeNetworkOptions } from '@/dev/fake-device/fakeNetwork';

/** Starts a new fake network before each test of the enclosing block, and returns its getter. */
export function setUpFakeNetwork(options?: FakeNetworkOptions): () => FakeNetwork {
  let network: FakeNetwork;
  beforeEach(async () => {
    network = await startFakeNetwork(options);
  });
  afterEach(() => network.close());
  return () => network;
}
