import Power from 'lucide-react-native/icons/power';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Switch } from '@/components/ui/Switch';
import { useConnection } from '@/context/ConnectionContext';
import { useFormat } from '@/context/FormatContext';
import { useStatus } from '@/hooks/device/useStatus';
import { useAction } from '@/hooks/useAction';
import { setScreenPower } from '@/stores/session/screenCommands';
import { PowerTimerForm } from './PowerTimerForm';

export function PowerSection(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { status } = useConnection();
  const { run } = useAction();
  const { mode, on, onTime, offTime } = useStatus(({ power }) => power);
  const nextTime = on ? offTime : onTime;
  const subtitle =
    mode === 'timed' && nextTime !== null
      ? t(on ? 'settings.power.turnsOff' : 'settings.power.turnsOn', { time: formatTime(nextTime) })
      : t('settings.power.staysManual');

  return (
    <Section title={t('settings.power.title')}>
      <Card>
        <ListRow
          title={t(on ? 'settings.power.isOn' : 'settings.power.isOff')}
          subtitle={subtitle}
          leading={<IconTile icon={Power} tone={on ? 'link' : 'secondary'} />}
          trailing={
            <Switch
              label={t('settings.power.title')}
              value={on}
              onChange={(value) => run(() => setScreenPower(status, value))}
            />
          }
        />
        <PowerTimerForm />
      </Card>
    </Section>
  );
}
