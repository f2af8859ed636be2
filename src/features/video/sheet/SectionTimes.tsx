import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { formatTime } from '../../../domain/video/formatTime';
import type { SyncPoint } from '../../../domain/video/videoStudy';
import { createStylesHook, useColors } from '../../../theme/ThemeProvider';
import { sizes, spacing } from '../../../theme/tokens';
import {
  loopSection,
  selectIsSectionLooped,
  toggleLoop,
} from '../session/loopActions';
import { activateSyncPoint, addSyncPoint } from '../session/syncPointActions';
import { useVideoSession, useVideoState } from '../session/VideoSessionContext';
import {
  selectHighlightedSyncPoint,
  selectIsMarking,
} from '../session/videoState';

const PLAY_GLYPH_SIZE = 8;
const ACTION_ICON_SIZE = 17;

interface SectionProps {
  sectionIndex: number;
  sectionName: string;
}

/** A section's sync points, then the button that loops it or, in Mark mode, marks it. */
export function SectionTimes({
  sectionIndex,
  sectionName,
  hasLabelColumn,
}: SectionProps & { hasLabelColumn: boolean }): ReactNode {
  const styles = useStyles();
  const session = useVideoSession();
  const isMarking = useVideoState(selectIsMarking);
  const isLooped = useVideoState(state =>
    selectIsSectionLooped(state, sectionIndex),
  );
  const syncPoints = useVideoState(
    useShallow(state =>
      state.syncPoints.filter(point => point.sectionIndex === sectionIndex),
    ),
  );
  return (
    <View
      style={[
        styles.times,
        hasLabelColumn ? styles.belowLabel : styles.besideLabel,
      ]}
    >
      {syncPoints.map((syncPoint, index) => (
        <TimeButton
          key={index}
          syncPoint={syncPoint}
          sectionName={sectionName}
        />
      ))}
      {isMarking ? (
        <LabelButton
          aria-label={`Mark ${sectionName}`}
          onPress={() => addSyncPoint(session, sectionIndex)}
        >
          <Icon icon={BookmarkPlus} size={ACTION_ICON_SIZE} color="accent" />
          <Text variant="caption" color="accent" maxFontSizeMultiplier={1.3}>
            Mark
          </Text>
        </LabelButton>
      ) : (
        <LabelButton
          role="switch"
          aria-label={`Loop ${sectionName}`}
          aria-checked={isLooped}
          onPress={() =>
            isLooped ? toggleLoop(session) : loopSection(session, sectionIndex)
          }
        >
          <Icon
            icon={Repeat}
            size={ACTION_ICON_SIZE}
            color={isLooped ? 'accent' : 'textSecondary'}
          />
        </LabelButton>
      )}
    </View>
  );
}

function TimeButton({
  syncPoint,
  sectionName,
}: {
  syncPoint: SyncPoint;
  sectionName: string;
}): ReactNode {
  const colors = useColors();
  const session = useVideoSession();
  const isCurrent = useVideoState(
    state => selectHighlightedSyncPoint(state) === syncPoint,
  );
  const isSelected = useVideoState(
    state => selectIsMarking(state) && state.selectedSyncPoint === syncPoint,
  );
  const color = isCurrent || isSelected ? 'accent' : 'textSecondary';
  const time = formatTime(syncPoint.timeSeconds);
  return (
    <LabelButton
      aria-label={`Play ${sectionName} from ${time}`}
      aria-selected={isCurrent}
      isOutlined={isSelected}
      onPress={() => activateSyncPoint(session, syncPoint)}
    >
      <Play size={PLAY_GLYPH_SIZE} color={colors[color]} fill={colors[color]} />
      <Text variant="mono" color={color} maxFontSizeMultiplier={1.3}>
        {time}
      </Text>
    </LabelButton>
  );
}

interface LabelButtonProps extends PressableProps {
  isOutlined?: boolean;
  children: ReactNode;
}

function LabelButton({
  isOutlined = false,
  children,
  ...props
}: LabelButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable role="button" style={styles.target} {...props}>
      {({ pressed }) => (
        <View
          style={[
            styles.content,
            isOutlined && styles.outlined,
            pressed && styles.pressed,
          ]}
        >
          {children}
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStylesHook(colors => ({
  times: { flexDirection: 'row', flexWrap: 'wrap', pointerEvents: 'box-none' },
  besideLabel: { flexShrink: 1 },
  // The touch targets are larger than their content, which aligns with the label.
  belowLabel: {
    justifyContent: 'flex-end',
    marginTop: -spacing.xs,
    marginRight: -spacing.xs,
  },
  target: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs + 2,
    paddingHorizontal: spacing.xs - 1,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: sizes.radius,
  },
  outlined: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  pressed: { backgroundColor: colors.border },
}));
