import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useCallback, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { toast, Toaster } from 'sonner-native';
import { ToastContext, type ShowToast, type ToastRequest } from '@/context/ToastContext';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

const TOAST_DURATION_MS = 3500;
const ACTION_TOAST_DURATION_MS = 7000;
const TOP_OFFSET = 8;
const BELOW_HEADER_OFFSET = 72;

const TONE_ICONS = {
  success: { icon: CircleCheck, tone: 'success' },
  error: { icon: CircleAlert, tone: 'error' },
  info: { icon: Info, tone: 'link' },
} as const;

function ToastCard({
  tone,
  title,
  description,
  action,
  onDismiss,
}: ToastRequest & { onDismiss: () => void }): ReactNode {
  const widthClass = useIsLargeText() ? 'min-w-full' : 'min-w-[70%]';

  return (
    <View className="items-center px-3">
      <View
        role="status"
        className="min-h-14 w-full max-w-[520px] flex-row flex-wrap content-center items-center justify-end rounded-card border border-outline bg-surface py-1 pl-4 pr-2"
      >
        {/* A toast covers controls, so a tap clears it. */}
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onDismiss}
          className={`flex-1 flex-row items-center gap-3 py-1.5 pr-2 ${widthClass}`}
        >
          <Icon {...TONE_ICONS[tone]} size={22} />
          <View className="flex-1">
            <Text variant="strong">{title}</Text>
            {description !== undefined && (
              <Text variant="detail" tone="secondary" numberOfLines={5}>
                {description}
              </Text>
            )}
          </View>
        </Pressable>
        {action && (
          <Button
            variant="link"
            label={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
          />
        )}
      </View>
    </View>
  );
}

function presentToast(request: ToastRequest): void {
  const { title, description = '', action, signal } = request;
  if (signal?.aborted) return;

  const dismissToast = (): void => void toast.dismiss(id);
  toast.dismiss();
  const id = toast.custom(<ToastCard {...request} onDismiss={dismissToast} />, {
    duration: action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
  });
  signal?.addEventListener('abort', dismissToast);
  AccessibilityInfo.announceForAccessibility(`${title} ${description}`);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const { top } = useSafeAreaInsets();
  const [isBelowHeader, setIsBelowHeader] = useState(false);
  const showToast = useCallback<ShowToast>((request) => {
    setIsBelowHeader(request.isBelowHeader ?? false);
    presentToast(request);
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      {/* On iOS the full-window overlay is modal: VoiceOver would reach nothing else while a toast shows. */}
      <Toaster
        position="top-center"
        offset={top + (isBelowHeader ? BELOW_HEADER_OFFSET : TOP_OFFSET)}
        theme="dark"
        visibleToasts={1}
        fullWindowOverlay={false}
      />
    </ToastContext>
  );
}
