import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useConnection } from '@/context/ConnectionContext';
import { Header } from './Header';

interface DeviceHeaderProps {
  /** The device's name when omitted. */
  title?: string;
  /** Follows the device's name in the subtitle, while the device answers. */
  detail: string;
  children?: ReactNode;
}

/** The header of every tab: it names the connected device and shows the state of the link. */
export function DeviceHeader({ title, detail, children }: DeviceHeaderProps): ReactNode {
  const { t } = useTranslation();
  const { device, link } = useConnection();
  const phase = useStore(link, (state) => state.phase);
  const phaseLabel = t(`common.link.${phase}`);
  const connectedParts = [title === undefined ? phaseLabel : device.name, detail];
  const interruptedParts = title === undefined ? [phaseLabel] : [phaseLabel, device.name];

  return (
    <Header
      title={title ?? device.name}
      subtitle={(phase === 'connected' ? connectedParts : interruptedParts).join(' · ')}
      statusTone={phase === 'connected' ? 'success' : 'warning'}
    >
      {children}
    </Header>
  );
}
