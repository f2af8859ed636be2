import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import History from 'lucide-react-native/icons/history';
import type { ComponentProps, ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { useLayout } from '../../theme/useLayout';
import type { Conversion } from './useConversion';

interface EditorNoticeProps {
  bodyError: string | undefined;
  conversion: Conversion;
  /** Set while the last Save has failed. */
  onRetrySave: (() => void) | null;
  /** Set while the fields are those of a recovered draft. */
  onDiscardDraft: (() => void) | null;
}

type NoticeContent = ComponentProps<typeof Notice>;

function selectNotice({
  bodyError,
  conversion,
  onRetrySave,
  onDiscardDraft,
}: EditorNoticeProps): NoticeContent | null {
  const undoButton = conversion.status === 'applied' && (
    <Button label="Undo" onPress={conversion.undo} />
  );
  if (bodyError) {
    return {
      icon: CircleAlert,
      isError: true,
      title: bodyError,
      message: 'Shorten it, or split it into two songs.',
      // The brackets that Convert adds can exceed the limit.
      children: undoButton,
    };
  }
  if (onRetrySave) {
    return {
      icon: CircleAlert,
      isError: true,
      title: 'The song wasn’t saved',
      message: 'Your text is still here.',
      children: <Button label="Retry" onPress={onRetrySave} />,
    };
  }
  if (onDiscardDraft) {
    return {
      icon: History,
      title: 'Unsaved changes restored',
      children: <Button label="Discard" onPress={onDiscardDraft} />,
    };
  }
  if (conversion.status === 'available') {
    return {
      icon: ClipboardPaste,
      title: 'Pasted a chord sheet?',
      message: 'Convert it to transpose it.',
      children: <Button label="Convert" onPress={conversion.convert} />,
    };
  }
  if (undoButton) {
    return {
      icon: Check,
      title: 'Converted',
      message: 'Check it in Preview.',
      children: undoButton,
    };
  }
  return null;
}

/** The most urgent message about the body. One at a time leaves room to type. */
export function EditorNotice(props: EditorNoticeProps): ReactNode {
  const { isShort, gutter } = useLayout();
  const notice = selectNotice(props);
  return (
    notice && (
      <Notice {...notice} style={!isShort && { paddingHorizontal: gutter }} />
    )
  );
}
