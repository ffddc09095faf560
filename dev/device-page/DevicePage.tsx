import Eraser from 'lucide-react-native/icons/eraser';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { colors } from '@/constants/theme';
import { ClockCard } from './ClockCard';
import { DevicePageHeader } from './DevicePageHeader';
import { DeviceScreen } from './DeviceScreen';
import { FaultCard } from './FaultCard';
import { ScanCodeCard } from './ScanCodeCard';
import { StatusCard } from './StatusCard';
import { useDeviceControl } from './useDeviceControl';

/** The LED screen of a fake device, with its scan codes and fault controls. A developer tool, so English only. */
export function DevicePage({ deviceId }: { deviceId: string }): ReactNode {
  const { snapshot, errorMessage, getWallClockMs, runCommand } = useDeviceControl(deviceId);
  const [isSoundOn, setIsSoundOn] = useState(false);

  const confirmFactoryReset = (): void => {
    if (confirm('Erase the media, programs, schedule and settings of this box?')) runCommand({ type: 'factoryReset' });
  };

  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      {errorMessage !== null && (
        <Notice tone="error" message={`The control server of "npm run dev" failed: ${errorMessage}`} />
      )}
      {snapshot && (
        <>
          <DevicePageHeader snapshot={snapshot} />
          <DeviceScreen snapshot={snapshot} isSoundOn={isSoundOn} getWallClockMs={getWallClockMs} />
          <View style={styles.row}>
            <View style={styles.column}>
              <Section title="Now showing">
                <StatusCard snapshot={snapshot} isSoundOn={isSoundOn} onSoundChange={setIsSoundOn} />
              </Section>
            </View>
            <View style={styles.column}>
              <Section title="Faults">
                <FaultCard activeFaults={snapshot.activeFaults} onCommand={runCommand} />
              </Section>
            </View>
            <View style={styles.column}>
              <Section title="Clock and power">
                <ClockCard clock={snapshot.status.clock} onCommand={runCommand} />
                <Button
                  variant="secondary"
                  icon={RotateCw}
                  label="Restart"
                  onPress={() => runCommand({ type: 'restart' })}
                />
                <Button variant="secondary" icon={Eraser} label="Factory reset" onPress={confirmFactoryReset} />
              </Section>
            </View>
          </View>
          <Section title="Scan codes">
            <View style={styles.row}>
              <ScanCodeCard title="LAN code" text={snapshot.lanCode} />
              <ScanCodeCard title="Hotspot code" text={snapshot.hotspotCode} />
            </View>
          </Section>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { backgroundColor: colors.background },
  content: { gap: 24, padding: 24 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 24 },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: 300 },
});
