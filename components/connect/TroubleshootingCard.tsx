import ExternalLink from 'lucide-react-native/icons/external-link';
import Network from 'lucide-react-native/icons/network';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useServices } from '@/context/ServicesContext';
import { useAction } from '@/hooks/useAction';

export function TroubleshootingCard(): ReactNode {
  const { t } = useTranslation();
  const { run } = useAction();
  const { systemSettings } = useServices().connect;

  return (
    <Card>
      <ListRow
        title={t('connect.help.permission.title')}
        subtitle={t('connect.help.permission.message')}
        leading={<Icon icon={Network} tone="secondary" />}
        trailing={<Icon icon={ExternalLink} size={18} tone="link" />}
        onPress={() => run(systemSettings.openAppSettings)}
      />
      <Divider />
      <ListRow
        title={t('connect.help.vpn.title')}
        subtitle={t('connect.help.vpn.message')}
        leading={<Icon icon={ShieldOff} tone="secondary" />}
      />
      <Divider />
      <ListRow
        title={t('connect.help.guest.title')}
        subtitle={t('connect.help.guest.message')}
        leading={<Icon icon={Users} tone="secondary" />}
      />
    </Card>
  );
}
