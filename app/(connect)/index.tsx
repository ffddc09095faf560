import { useState, type ReactNode } from 'react';
import { createDeviceClient } from '@/api/deviceClient';
import { createHttpTransport } from '@/api/httpTransport';
import { Header } from '@/components/ui/Header';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { TextField } from '@/components/ui/TextField';
import { useAppStores } from '@/context/AppStoresContext';
import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';

export default function ConnectRoute(): ReactNode {
  const { session } = useAppStores();
  const { http } = useServices();
  const { run } = useAction();
  const [text, setText] = useState('');

  async function connectToAddress(): Promise<void> {
    const [ip = '', port] = text.split(':');
    const info = await createDeviceClient(
      createHttpTransport({ http, address: { ip, port: Number(port) } }),
    ).getDeviceInfo();
    await session.getState().signIn({ ...info, ip, lastSeenAt: new Date().toISOString(), connectionKind: 'lan' });
  }

  return (
    <Screen hasBottomInset>
      <Header title="Dotcast" subtitle="Choose a screen to control" leading={<Logo size={44} />} />
      <TextField
        testID="manual-address"
        label="Manual IP"
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => run(connectToAddress)}
      />
    </Screen>
  );
}
