import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { describeApiError } from '../../../api/describeApiError';
import { Button } from '../../../components/Button';
import { FailureNotice } from '../../../components/FailureNotice';
import type { RemoteForm } from '../../../components/useRemoteForm';
import { spacing } from '../../../theme/tokens';

interface FormActionsProps<Name extends string> {
  form: RemoteForm<Name, void>;
  submitLabel: string;
  /** Names the action in a failure's title. */
  actionName: string;
  /** Secondary buttons. */
  children?: ReactNode;
}

export function FormActions<Name extends string>({
  form,
  submitLabel,
  actionName,
  children,
}: FormActionsProps<Name>): ReactNode {
  return (
    <>
      {form.formError && (
        <FailureNotice failure={describeApiError(form.formError, actionName)} />
      )}
      <View style={styles.buttons}>
        <Button
          label={submitLabel}
          variant="primary"
          isBusy={form.request.isPending}
          onPress={form.submit}
        />
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.xs, marginTop: spacing.sm },
});
