import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Header } from '@/components/ui/Header';
import { IconButton } from '@/components/ui/IconButton';
import { useEditorState, useEditorStore } from '@/context/EditorContext';
import { useIsDraftUnwritten } from '@/hooks/editor/useIsDraftUnwritten';
import { leaveScreen } from '@/hooks/leaveScreen';
import { usePrograms } from '@/hooks/programs/usePrograms';
import { EditorMenu } from './EditorMenu';

export function EditorHeader({ isTyping }: { isTyping: boolean }): ReactNode {
  const { t } = useTranslation();
  const { undo, redo } = useEditorStore().getState();
  const program = useEditorState((state) => state.program);
  const hasEdits = useEditorState((state) => state.hasEdits);
  const canUndo = useEditorState((state) => state.history.past.length > 0);
  const canRedo = useEditorState((state) => state.history.future.length > 0);
  const syncState = usePrograms((state) => state.programsById.get(program.id)?.syncState ?? 'local');
  const draftState = useIsDraftUnwritten() ? 'unwrittenDraft' : 'draft';
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <Header title={program.name} subtitle={t(`editor.state.${hasEdits ? draftState : syncState}`)} onBack={leaveScreen}>
      <View className="-mr-3 flex-row">
        <IconButton icon={Undo2} label={t('common.undo')} isDisabled={!canUndo} onPress={undo} />
        {isTyping ? (
          <Button variant="link" label={t('common.done')} onPress={() => Keyboard.dismiss()} className="mr-1" />
        ) : (
          <>
            <IconButton icon={Redo2} label={t('editor.redo')} isDisabled={!canRedo} onPress={redo} />
            <IconButton icon={EllipsisVertical} label={t('editor.menu.open')} onPress={() => setIsMenuOpen(true)} />
          </>
        )}
        <EditorMenu isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      </View>
    </Header>
  );
}
