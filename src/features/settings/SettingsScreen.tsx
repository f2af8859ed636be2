import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { LabeledSection } from '../../components/LabeledSection';
import { LoadingState } from '../../components/LoadingState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TabTitle } from '../../components/TabTitle';
import { useSettings } from '../../database/hooks/useSettings';
import { spacing } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';
import { AccountSettingsRow } from '../account/AccountSettingsRow';
import { AboutSection } from './AboutSection';
import { PlayableChordsSection } from './PlayableChordsSection';
import { SongDefaultsSection } from './SongDefaultsSection';

function SettingsContent(): ReactNode {
  const { isCompact, gutter } = useLayout();
  const settings = useSettings();
  if (settings.isPending) {
    return <LoadingState label="Loading settings" />;
  }
  if (settings.isError) {
    return (
      <ErrorState
        title="Settings couldn’t be loaded"
        onRetry={settings.refetch}
      />
    );
  }
  return (
    <ScrollView
      contentContainerStyle={[
        styles.content,
        { paddingLeft: isCompact ? gutter : 0, paddingRight: gutter },
      ]}
    >
      <PlayableChordsSection selectedChords={settings.data.playableChords} />
      <SongDefaultsSection settings={settings.data} />
      <LabeledSection label="Backup">
        <AccountSettingsRow />
      </LabeledSection>
      <AboutSection />
    </ScrollView>
  );
}

export function SettingsScreen(): ReactNode {
  const { isCompact } = useLayout();
  return (
    <>
      {isCompact && <TabTitle title="Settings" />}
      <SettingsContent />
    </>
  );
}

export function StackedSettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <SettingsContent />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.lg, gap: spacing.lg },
});
