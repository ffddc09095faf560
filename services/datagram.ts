export interface Datagram {
  /** The source address. */
  ip: string;
  text: string;
}

export interface DatagramSocket {
  /** On iOS a failed send closes the socket and never settles, so the caller applies a timeout. */
  send: (text: string, ip: string, port: number) => Promise<void>;
  /** Safe to call more than once. */
  close: () => void;
}

interface SocketOptions {
  isBroadcast: boolean;
  onDatagram: (datagram: Datagram) => void;
}

export interface DatagramService {
  /** Opens a UDP socket on a free port. */
  openSocket: (options: SocketOptions) => Promise<DatagramSocket>;
}
