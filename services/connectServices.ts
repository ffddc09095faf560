export type ConnectServices = Record<string, never>;
