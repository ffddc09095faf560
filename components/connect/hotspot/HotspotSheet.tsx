import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { Sheet } from '@/components/ui/Sheet';
import { useAppStores } from '@/context/AppStoresContext';
import { JoinProgress } from './JoinProgress';
import { ManualJoin } from './ManualJoin';
import { PermissionExplanation } from './PermissionExplanation';

export function HotspotSheet(): ReactNode {
  const { code, step, requestPermission, joinManually, checkManualJoin, cancel } = useStore(
    useAppStores().connect.hotspot,
  );

  function renderStep(): ReactNode {
    if (!code || !step) return null;
    switch (step.kind) {
      case 'permission':
        return <PermissionExplanation ssid={code.ssid} onContinue={requestPermission} onJoinManually={joinManually} />;
      case 'manual':
        return <ManualJoin code={code} reason={step.reason} isChecking={step.isChecking} onCheck={checkManualJoin} />;
      default:
        return <JoinProgress ssid={code.ssid} currentStep={step.kind} onCancel={cancel} />;
    }
  }

  return (
    <Sheet isOpen={step !== null} onClose={cancel}>
      {renderStep()}
    </Sheet>
  );
}
