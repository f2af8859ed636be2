import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '../../../components/Text';
import type { Section } from '../../../domain/sheet/types';
import { createStylesHook } from '../../../theme/ThemeProvider';
import { spacing } from '../../../theme/tokens';
import { StudyToggles } from '../controls/StudyToggles';
import type { DockLayout } from '../dock/dockLayout';
import { useVideoState } from '../session/VideoSessionContext';
import { selectPanel } from '../session/videoState';
import { LoopPanel } from './LoopPanel';
import { RampPanel } from './RampPanel';
import { RatePanel } from './RatePanel';
import { SyncPointPanel } from './SyncPointPanel';

interface StudyPanelProps {
  sections: Section[];
  arrangement: DockLayout['arrangement'];
  capoHint: string | null;
}

/** The settings of the study tool in use. It is inline, so the video keeps playing. */
export function StudyPanel({
  sections,
  arrangement,
  capoHint,
}: StudyPanelProps): ReactNode {
  const styles = useStyles();
  const panel = useVideoState(selectPanel);
  if (panel === null) {
    return null;
  }
  const isWide = arrangement === 'row';
  // The wide controls show these themselves, and Mark mode needs room for the sheet.
  const hasTogglesAndHint = !isWide && panel !== 'syncPoints';
  return (
    <ScrollView
      bounces={false}
      style={[styles.panel, arrangement === 'sidebar' && styles.aboveSheet]}
      contentContainerStyle={[styles.content, styles[arrangement]]}
    >
      {hasTogglesAndHint && <StudyToggles includesLoop={false} />}
      <View style={styles.items}>
        {panel === 'rate' && <RatePanel isWide={isWide} />}
        {panel === 'loop' && <LoopPanel />}
        {panel === 'ramp' && <RampPanel />}
        {panel === 'syncPoints' && (
          <SyncPointPanel sections={sections} isWide={isWide} />
        )}
      </View>
      {hasTogglesAndHint && capoHint !== null && (
        <Text variant="caption" color="textSecondary">
          {capoHint}
        </Text>
      )}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  panel: { flexGrow: 0, flexShrink: 1 },
  aboveSheet: { borderBottomWidth: 1, borderColor: colors.border },
  content: { gap: spacing.xs, paddingHorizontal: spacing.md },
  row: { paddingTop: spacing.sm },
  stack: { paddingTop: spacing.xs },
  sidebar: { paddingVertical: spacing.xs },
  items: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
}));
