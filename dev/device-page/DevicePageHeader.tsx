import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import { Logo } from '@/components/ui/Logo';
import { StatusDot } from '@/components/ui/StatusDot';
import { Text } from '@/components/ui/Text';
import type { DeviceSnapshot } from '../fake-device/control/controlProtocol';

export function DevicePageHeader({ snapshot }: { snapshot: DeviceSnapshot }): ReactNode {
  const { info, address, devices, activeFaults, isRestarting } = snapshot;
  const isOnline = !isRestarting && !activeFaults.includes('unplugged');

  return (
    <View style={styles.header}>
      <Logo size={52} />
      <View style={styles.identity}>
        <Text role="heading" variant="title">
          {info.name}
        </Text>
        <View style={styles.row}>
          <StatusDot tone={isOnline ? 'success' : 'error'} />
          <Text variant="detail" tone="secondary">
            {isOnline ? 'Online' : 'Offline'} · Fake {info.model} · {info.id} · {address.ip}:{address.port}
          </Text>
        </View>
      </View>
      <View role="radiogroup" aria-label="Box" style={styles.row}>
        {devices.map(({ id, name }) => (
          <Chip key={id} label={name} isSelected={id === info.id} onPress={() => location.assign(`/device/${id}`)} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 16 },
  identity: { flexGrow: 1, flexBasis: 240, gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
