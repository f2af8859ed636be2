import { useMemo, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Tabs } from '../../components/Tabs';
import type { Settings } from '../../domain/settings';
import { parseSheet } from '../../domain/sheet/parseSheet';
import { MAX_BODY_BYTES, type Song } from '../../domain/song';
import { useLayout } from '../../theme/useLayout';
import { BodyEditor } from './BodyEditor';
import { DetailsFields } from './DetailsFields';
import { DetailsToggle } from './DetailsToggle';
import { DiscardDialog } from './DiscardDialog';
import type { DraftTarget } from './drafts';
import {
  areFieldsEqual,
  createFields,
  FIELD_NAMES,
  selectEarlyErrors,
  validateFields,
  type EditorFields,
  type FieldErrors,
  type FieldName,
} from './editorFields';
import { EditorLayout } from './EditorLayout';
import { EditorNotice } from './EditorNotice';
import { SavePromptDialog } from './SavePromptDialog';
import { SheetPreview } from './SheetPreview';
import { useConversion } from './useConversion';
import { useDebouncedValue } from '../../services/useDebouncedValue';
import { useEditorExit } from './useEditorExit';
import { useFieldFocus } from './useFieldFocus';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useSaveFlow } from './useSaveFlow';

/** The body is parsed when typing pauses for this long, not on every key. */
const PARSE_DELAY_MS = 250;

const MODE_TABS = [
  { value: 'write', label: 'Write' },
  { value: 'preview', label: 'Preview' },
] as const;

type Mode = (typeof MODE_TABS)[number]['value'];

interface EditorFormProps {
  screenTitle: string;
  target: DraftTarget;
  /** Null for a new song. */
  song: Song | null;
  draft: EditorFields | null;
  settings: Settings;
  focusedField: FieldName | undefined;
}

export function EditorForm({
  screenTitle,
  target,
  song,
  draft,
  settings,
  focusedField,
}: EditorFormProps): ReactNode {
  const { isCompact, isShort } = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { inputRefs, requestFocus } = useFieldFocus(focusedField);

  const originalFields = createFields(song ?? target.importedSong);
  const [fields, setFields] = useState(draft ?? originalFields);
  const [mode, setMode] = useState<Mode>('write');
  const [activeField, setActiveField] = useState<FieldName | null>(null);
  const [areDetailsExpanded, setAreDetailsExpanded] = useState(true);
  const [areAllErrorsShown, setAreAllErrorsShown] = useState(false);
  const [isDiscardingDraft, setIsDiscardingDraft] = useState(false);

  const isChanged = !areFieldsEqual(fields, originalFields);
  const { errors } = useMemo(() => validateFields(fields), [fields]);
  const visibleErrors = areAllErrorsShown
    ? errors
    : selectEarlyErrors(errors, fields, activeField);
  const debouncedBody = useDebouncedValue(fields.body, PARSE_DELAY_MS);
  const sheet = useMemo(
    () => parseSheet(debouncedBody.slice(0, MAX_BODY_BYTES)),
    [debouncedBody],
  );

  const conversion = useConversion(fields, debouncedBody, setFields);
  const saveFlow = useSaveFlow({
    song,
    source: target.importedSong ? 'web' : 'manual',
    settings,
    fields,
    conversion,
    onInvalid: showErrors,
  });
  const exit = useEditorExit(
    target,
    isChanged ? fields : null,
    saveFlow.savedSongId,
  );

  function showErrors(saveErrors: FieldErrors): void {
    const firstInvalidField =
      FIELD_NAMES.find(name => saveErrors[name]) ?? 'body';
    setAreAllErrorsShown(true);
    setMode('write');
    setAreDetailsExpanded(areDetailsExpanded || firstInvalidField !== 'body');
    requestFocus(firstInvalidField);
  }

  function changeField(name: FieldName, text: string): void {
    setFields(current => ({ ...current, [name]: text }));
  }

  /** A phone has no room for the details, the body and the keyboard at once. */
  function collapseDetailsIfCompact(): void {
    if (isCompact) {
      setAreDetailsExpanded(false);
    }
  }

  function selectMode(nextMode: Mode): void {
    setMode(nextMode);
    if (nextMode === 'preview') {
      Keyboard.dismiss();
      collapseDetailsIfCompact();
    }
  }

  const isTypingInBody = isKeyboardVisible && activeField === 'body';
  // A phone in landscape would otherwise have no room for even one line.
  const isHeaderHidden = isShort && isTypingInBody;

  return (
    <EditorLayout
      title={screenTitle}
      isHeaderHidden={isHeaderHidden}
      areDetailsExpanded={areDetailsExpanded}
      modeTabs={
        <Tabs tabs={MODE_TABS} selectedValue={mode} onSelect={selectMode} />
      }
      saveButton={
        <Button
          label="Save"
          variant="primary"
          isBusy={saveFlow.isBusy}
          onPress={saveFlow.requestSave}
          style={isCompact ? styles.compactSaveButton : styles.saveButton}
        />
      }
      detailsToggle={
        <DetailsToggle
          title={fields.title}
          isExpanded={areDetailsExpanded}
          onPress={() => {
            Keyboard.dismiss();
            setAreDetailsExpanded(!areDetailsExpanded);
          }}
        />
      }
      details={
        <DetailsFields
          inputRefs={inputRefs}
          fields={fields}
          errors={visibleErrors}
          activeField={activeField}
          onChange={changeField}
          onFocus={name => {
            setActiveField(name);
            // Keeps the field visible when rotating from two panes to one.
            setAreDetailsExpanded(true);
          }}
        />
      }
    >
      {!isHeaderHidden && (
        <EditorNotice
          bodyError={errors.body}
          conversion={conversion}
          onRetrySave={saveFlow.hasFailed ? saveFlow.requestSave : null}
          onDiscardDraft={
            fields === draft && isChanged
              ? () => setIsDiscardingDraft(true)
              : null
          }
        />
      )}
      {/* Stays mounted during the preview, to keep its caret and scroll position. */}
      <View style={mode === 'write' ? styles.fill : styles.hidden}>
        <BodyEditor
          inputRef={inputRefs.body}
          body={fields.body}
          sheet={sheet}
          error={errors.body}
          hasInsertBar={isTypingInBody || !isKeyboardVisible}
          hasHideKeyboardButton={isHeaderHidden}
          onChange={text => changeField('body', text)}
          onFocus={() => {
            setActiveField('body');
            collapseDetailsIfCompact();
          }}
        />
      </View>
      {mode === 'preview' && (
        <SheetPreview
          body={fields.body.slice(0, MAX_BODY_BYTES)}
          notes={fields.notes}
          fontSize={song?.fontSize ?? settings.defaultFontSize}
        />
      )}
      {saveFlow.prompt && (
        <SavePromptDialog
          key={saveFlow.prompt.kind}
          prompt={saveFlow.prompt}
          onClose={saveFlow.closePrompt}
        />
      )}
      {exit.confirmDiscard && (
        <DiscardDialog
          song={song}
          onConfirm={exit.confirmDiscard}
          onClose={exit.closeDiscardPrompt}
        />
      )}
      {isDiscardingDraft && (
        <DiscardDialog
          song={song}
          onConfirm={() => setFields(originalFields)}
          onClose={() => setIsDiscardingDraft(false)}
        />
      )}
    </EditorLayout>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { display: 'none' },
  saveButton: { minWidth: 120 },
  compactSaveButton: { minWidth: 88 },
});
