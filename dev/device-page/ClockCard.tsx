import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { toWallClockMs, toWeekTime, type DeviceClock } from '@/domain/deviceClock';
import { MINUTES_PER_DAY, timeOfDaySchema, toMinuteOfDay } from '@/domain/timeOfDay';
import { MS_PER_MINUTE } from '@/domain/timeUnits';
import type { ControlCommand } from '../fake-device/control/controlProtocol';

const DAY_NAMES = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

/** Returns the instant of text such as "Mon 9:30" in the current week of `clock`, or `null` for other text. */
function parseWeekTime(text: string, clock: DeviceClock): number | null {
  const [dayName = '', typedTime = ''] = text.trim().toLowerCase().split(/\s+/);
  const day = DAY_NAMES.indexOf(dayName.slice(0, 3)) + 1;
  const time = timeOfDaySchema.safeParse(typedTime.padStart(5, '0')).data;
  if (day === 0 || time === undefined) return null;
  const current = toWeekTime(toWallClockMs(clock));
  const minuteDifference = (day - current.day) * MINUTES_PER_DAY + toMinuteOfDay(time) - current.minuteOfDay;
  return (Math.floor(clock.epochMs / MS_PER_MINUTE) + minuteDifference) * MS_PER_MINUTE;
}

const CLOCK_FORMAT = new Intl.DateTimeFormat('en-GB', { dateStyle: 'full', timeStyle: 'medium', timeZone: 'UTC' });

interface ClockCardProps {
  clock: DeviceClock;
  onCommand: (command: ControlCommand) => void;
}

export function ClockCard({ clock, onCommand }: ClockCardProps): ReactNode {
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const setClock = (epochMs: number, timeZone: string): void => onCommand({ type: 'setClock', epochMs, timeZone });

  const submitWeekTime = (): void => {
    const epochMs = parseWeekTime(text, clock);
    setError(epochMs === null ? 'Enter a day and a 24-hour time, such as Mon 12:00.' : undefined);
    if (epochMs !== null) setClock(epochMs, clock.timeZone);
  };

  return (
    <Card style={styles.card}>
      <View>
        <Text variant="strong" isTabular>
          {CLOCK_FORMAT.format(toWallClockMs(clock))}
        </Text>
        <Text variant="detail" tone="secondary">
          {clock.timeZone}
        </Text>
      </View>
      <TextField
        label="Day and time"
        placeholder="Mon 12:00"
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitWeekTime}
        trailing={
          <View style={styles.submit}>
            <Chip label="Set clock" onPress={submitWeekTime} />
          </View>
        }
      />
      <View style={styles.presets}>
        <Chip
          label="Real time"
          onPress={() => setClock(Date.now(), Intl.DateTimeFormat().resolvedOptions().timeZone)}
        />
        <Chip label="1970, UTC" onPress={() => setClock(0, 'UTC')} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingHorizontal: 16, paddingVertical: 12 },
  submit: { paddingRight: 8 },
  presets: { flexDirection: 'row', gap: 8 },
});
