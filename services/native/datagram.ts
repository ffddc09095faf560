import UdpSockets from 'react-native-udp';
import type { DatagramService } from '@/services/datagram';

export const nativeDatagram: DatagramService = {
  openSocket: ({ isBroadcast, onDatagram }) =>
    new Promise((resolve, reject) => {
      const socket = UdpSockets.createSocket({ type: 'udp4' });
      let isOpen = true;

      function close(): void {
        // The library emits an error for a second close.
        if (!isOpen) return;
        isOpen = false;
        socket.close();
      }

      function send(text: string, ip: string, port: number): Promise<void> {
        return new Promise((resolveSend, rejectSend) =>
          socket.send(text, undefined, undefined, port, ip, (error) => (error ? rejectSend(error) : resolveSend())),
        );
      }

      // This listener stays after closing: an error event without one throws.
      socket.on('error', (error: unknown) => {
        close();
        reject(error);
      });
      socket.on('message', (message: { toString: () => string }, { address }: { address: string }) =>
        onDatagram({ ip: address, text: message.toString() }),
      );
      socket.once('listening', () => {
        if (isBroadcast) socket.setBroadcast(true);
        resolve({ send, close });
      });
      socket.bind(0);
    }),
};
