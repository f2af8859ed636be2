import Check from 'lucide-react-native/icons/check';
import type { ReactNode, RefObject } from 'react';
import { View, type TextInput } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { TextField, type TextFieldProps } from '../../components/TextField';
import { formatTime } from '../../domain/video/formatTime';
import {
  parseVideoLink,
  type VideoLink,
} from '../../domain/video/parseVideoLink';
import { createStylesHook } from '../../theme/ThemeProvider';
import { sizes, spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { AuthorSuggestions } from './AuthorSuggestions';
import type { EditorFields, FieldErrors, FieldName } from './editorFields';

const LABEL_COLUMN_WIDTH = 132;
const DENSE_LABEL_COLUMN_WIDTH = 84;
const MAX_LABEL_FONT_SCALE = 1.15;

export type InputRefs = Record<FieldName, RefObject<TextInput | null>>;

function FieldRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { isCompact, isShort } = useLayout();
  const isDense = isCompact || isShort;
  return (
    <View style={styles.row}>
      <Text
        variant="label"
        color="textSecondary"
        aria-hidden
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
        style={[
          styles.label,
          isDense ? styles.denseLabel : styles.spaciousLabel,
        ]}
      >
        {label}
      </Text>
      <View
        style={[
          styles.field,
          isDense ? styles.denseField : styles.spaciousField,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

function describeVideoLink({ startSeconds }: VideoLink): string {
  return startSeconds > 0
    ? `YouTube video, starts at ${formatTime(startSeconds)}`
    : 'YouTube video';
}

interface DetailsFieldsProps {
  inputRefs: InputRefs;
  fields: EditorFields;
  errors: FieldErrors;
  /** The field that had the focus last. */
  activeField: FieldName | null;
  onChange: (name: FieldName, text: string) => void;
  onFocus: (name: FieldName) => void;
}

export function DetailsFields({
  inputRefs,
  fields,
  errors,
  activeField,
  onChange,
  onFocus,
}: DetailsFieldsProps): ReactNode {
  const styles = useStyles();
  const videoLink = errors.videoUrl ? null : parseVideoLink(fields.videoUrl);

  function getFieldProps(
    name: FieldName,
    nextName?: FieldName,
  ): Omit<TextFieldProps, 'label'> {
    return {
      ref: inputRefs[name],
      isLabelHidden: true,
      value: fields[name],
      error: errors[name],
      onChangeText: text => onChange(name, text),
      onFocus: () => onFocus(name),
      ...(nextName && {
        returnKeyType: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => inputRefs[nextName].current?.focus(),
      }),
    };
  }

  return (
    <View style={styles.fields}>
      <FieldRow label="Title">
        <TextField
          label="Title"
          autoCapitalize="words"
          {...getFieldProps('title', 'author')}
        />
      </FieldRow>
      <FieldRow label="Author">
        <TextField
          label="Author"
          autoCapitalize="words"
          autoCorrect={false}
          {...getFieldProps('author', 'body')}
        />
        {activeField === 'author' && (
          <AuthorSuggestions
            text={fields.author}
            onSelect={author => onChange('author', author)}
          />
        )}
      </FieldRow>
      <FieldRow label="Video">
        <TextField
          label="Video link"
          placeholder="YouTube link (optional)"
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          hint={videoLink ? describeVideoLink(videoLink) : undefined}
          trailing={videoLink && <Icon icon={Check} />}
          {...getFieldProps('videoUrl', 'notes')}
        />
      </FieldRow>
      <FieldRow label="Notes">
        <TextField
          label="Notes"
          placeholder="Capo, tempo… (optional)"
          multiline
          style={styles.notes}
          {...getFieldProps('notes')}
        />
      </FieldRow>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  fields: {
    maxWidth: LABEL_COLUMN_WIDTH + sizes.readableWidth,
    paddingVertical: spacing.sm,
  },
  row: { flexDirection: 'row' },
  label: { textAlign: 'right' },
  denseLabel: {
    width: DENSE_LABEL_COLUMN_WIDTH,
    paddingTop: spacing.md,
    paddingRight: spacing.sm,
  },
  spaciousLabel: {
    width: LABEL_COLUMN_WIDTH,
    paddingTop: spacing.lg,
    paddingRight: spacing.md,
  },
  field: { flex: 1, borderLeftWidth: 1, borderColor: colors.borderStrong },
  denseField: {
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingBottom: spacing.xs,
  },
  spaciousField: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.xl,
    paddingVertical: spacing.xs,
  },
  // Centers one line in the minimum height, as in the single-line fields.
  notes: { maxHeight: 240, paddingTop: spacing.sm, textAlignVertical: 'top' },
}));
