import type { DatagramService } from '@/services/datagram';
import { getControlServerUrl } from '../../controlServerUrl';
import { getLoopbackDestination } from '../loopbackDestination';

/** A browser has no UDP, so each socket is a WebSocket that the control server relays on loopback. */
export const relayDatagram: DatagramService = {
  openSocket: ({ isBroadcast, onDatagram }) =>
    new Promise((resolve, reject) => {
      const webSocket = new WebSocket(`${getControlServerUrl().replace('http', 'ws')}/datagrams`);

      async function send(text: string, ip: string, port: number): Promise<void> {
        if (webSocket.readyState !== WebSocket.OPEN) throw new Error(`relay readyState is ${webSocket.readyState}`);
        webSocket.send(JSON.stringify({ address: getLoopbackDestination(ip, isBroadcast), port, text }));
      }

      webSocket.onopen = () => resolve({ send, close: () => webSocket.close() });
      webSocket.onerror = () => reject(new Error(`relay ${webSocket.url} is unreachable`));
      webSocket.onmessage = ({ data }: MessageEvent<string>) => {
        const { address, text } = JSON.parse(data) as { address: string; text: string };
        onDatagram({ ip: address, text });
      };
    }),
};
