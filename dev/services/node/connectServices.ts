import { createElement, type ReactNode } from 'react';
import type { ScannerViewProps } from '@/services/scanner';
import { createFakeConnectServices } from '../fakePhone';
import { createLoopbackDatagram } from './loopbackDatagram';

/** A bare host element, so that Node tests load no React Native. A screen test fires `code` on it. */
function ScannerView(props: ScannerViewProps): ReactNode {
  return createElement('ScannerView', { testID: 'scanner-view', ...props });
}

export function createNodeConnectServices(discoveryPort: number): ReturnType<typeof createFakeConnectServices> {
  return createFakeConnectServices({ datagram: createLoopbackDatagram(discoveryPort), ScannerView });
}
